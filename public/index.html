<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Styles are inline because React Native writes them at run time. Copied images are data: and blob: URLs. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data: blob:; connect-src 'self' data: blob:; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sidebearing</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4F1EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121211" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      :root {
        --focus-ring: light-dark(#2446c7, #9db1ff);
        background: light-dark(#f4f1ea, #121211);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--focus-ring);
        /* Inward, so that a scrolling parent cannot cut it off. */
        outline-offset: -2px;
      }
      noscript {
        display: block;
        padding: 32px;
        font: 15px system-ui;
        text-align: center;
      }
    </style>
    <script src="/appearance.js"></script>
    <script src="/register-service-worker.js" async></script>
  </head>
  <body>
    <noscript>Sidebearing needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>

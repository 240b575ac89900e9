import { rmSync } from 'node:fs';
import { exportWeb, serveFolder } from '@/dev/tools/webExport';

/** Serves the production export to every browser test. WEB_EXPORT names one that is already built. */
export default async function serveApp() {
  const folder = process.env.WEB_EXPORT ?? exportWeb();
  const server = await serveFolder(folder);
  process.env.APP_FOLDER = folder;
  process.env.APP_URL = server.url;
  return () => {
    server.close();
    if (!process.env.WEB_EXPORT) rmSync(folder, { recursive: true });
  };
}

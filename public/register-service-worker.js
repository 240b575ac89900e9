// Storing the app for offline use waits until the first scan no longer needs the disk and processor.
addEventListener('load', () => {
  const poll = setInterval(() => {
    if (document.querySelector('[data-testid="scan-indicator"]')) return;
    clearInterval(poll);
    navigator.serviceWorker?.register('/service-worker.js');
  }, 500);
});

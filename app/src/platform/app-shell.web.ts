/** Lets the app start with no network. Browsers allow that on HTTPS and localhost alone. */
export function saveAppShell(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}

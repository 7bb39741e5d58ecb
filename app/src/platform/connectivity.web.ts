export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report, listening);
  window.addEventListener('offline', report, listening);
  report();
  return () => listening.abort();
}

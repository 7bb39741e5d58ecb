export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  const listening = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report, listening);
  window.addEventListener('offline', report, listening);
  report();
  return () => listening.abort();
}

export async function hasNetwork(): Promise<boolean> {
  return navigator.onLine;
}

/** Only Chromium says. */
export async function isMetered(): Promise<boolean> {
  const { connection } = navigator as { connection?: { type?: string; saveData?: boolean } };
  return connection?.type === 'cellular' || connection?.saveData === true;
}

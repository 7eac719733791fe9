export function watchNetwork(report: (hasNetwork: boolean) => void): () => void {
  const watching = new AbortController();
  const reportNow = (): void => report(navigator.onLine);
  addEventListener('online', reportNow, { signal: watching.signal });
  addEventListener('offline', reportNow, { signal: watching.signal });
  reportNow();
  return () => watching.abort();
}

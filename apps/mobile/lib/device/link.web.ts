// NetInfo follows `navigator.connection` in Chromium, which can miss a lost network.
export function onLinkChange(listener: (linked: boolean) => void) {
  const watching = new AbortController();
  const report = () => listener(navigator.onLine);
  for (const event of ["online", "offline"])
    addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}

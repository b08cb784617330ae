/**
 * Keeps the browser on `pathname` until the result is called, handing each attempt to leave to
 * `ask`. The router answers the Back button by resetting its root, which no nested screen can stop.
 * A browser lets a page hold Back once for each touch or key, so a second press in a row leaves.
 */
export function holdBrowserBack(pathname: string, ask: (leave: () => void) => void) {
  if (!("navigation" in window)) return undefined;
  const release = () => navigation.removeEventListener("navigate", hold);

  function hold(event: NavigateEvent) {
    const { url, key } = event.destination;
    const isLeaving = event.navigationType === "traverse" && new URL(url).pathname !== pathname;
    if (!isLeaving || !event.cancelable) return;
    event.preventDefault();
    ask(() => {
      release();
      navigation.traverseTo(key);
    });
  }
  navigation.addEventListener("navigate", hold);
  return release;
}

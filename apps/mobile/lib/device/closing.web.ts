/** Has the browser ask before the tab is closed or reloaded, until the result is called. */
export function askBeforeClosing() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

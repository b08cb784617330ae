/** Makes each call wait until the one before it has settled. */
export function inTurn<Args extends unknown[]>(work: (...args: Args) => Promise<void>) {
  let last = Promise.resolve();
  return (...args: Args) => {
    const run = () => work(...args);
    return (last = last.then(run, run));
  };
}

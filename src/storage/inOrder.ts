export type InOrder = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one after another. A task that fails rejects for its caller and holds up no other. */
export function createInOrder(): InOrder {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const outcome = last.then(task);
    last = outcome.catch(() => undefined);
    return outcome;
  };
}

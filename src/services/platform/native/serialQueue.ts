type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let previous: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = previous.then(operation, operation);
    previous = result;
    return result;
  };
}

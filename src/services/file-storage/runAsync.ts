/** Runs `operation` in a later microtask, so that an exception becomes a rejection. */
export function runAsync<Value>(operation: () => Value): Promise<Value> {
  return Promise.resolve().then(operation);
}

/** Returns a getter that calls `createValue` on its first call and then reuses the result. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

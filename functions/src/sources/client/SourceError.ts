/**
 * An expected failure of an upstream service. `message` is logged, so it must contain neither the
 * URL nor upstream text: both can hold coordinates, search text or an API key.
 */
export class SourceError extends Error {
  override readonly name = 'SourceError';

  /** `status` is the HTTP status, or the error code that the body of an HTTP 200 carries. */
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** Resolves to the `SourceError` that `promise` rejects with. Any other error propagates. */
export async function catchSourceError<Value>(
  promise: Promise<Value>,
): Promise<Value | SourceError> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof SourceError) return error;
    throw error;
  }
}

/** Resolves to null when `promise` rejects with a `SourceError`, for a caller with an alternative. */
export async function resolveOrNull<Value>(promise: Promise<Value>): Promise<Value | null> {
  const result = await catchSourceError(promise);
  return result instanceof SourceError ? null : result;
}

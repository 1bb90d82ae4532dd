import { ZodError } from 'zod';
import type { Source } from './Source';
import { SourceError } from './SourceError';

export interface JsonRequest<Value> {
  source: Source;
  url: URL;
  /** Aborts the request, including the read of its body. */
  signal: AbortSignal;
  /** Converts the JSON body. Throws a `ZodError` or a `SourceError` to reject it. */
  parse: (body: unknown) => Value;
  /** Statuses outside 2xx whose body is an answer and is passed to `parse`. */
  acceptedErrorStatuses?: readonly number[];
}

/** Rejects with a `SourceError` for every upstream failure. */
export type FetchJson = <Value>(request: JsonRequest<Value>) => Promise<Value>;

export interface HttpOptions {
  fetch: typeof fetch;
  userAgent: string;
}

function parseBody<Value>(text: string, parse: JsonRequest<Value>['parse']): Value {
  try {
    return parse(JSON.parse(text));
  } catch (error) {
    if (error instanceof SyntaxError) throw new SourceError('The body is not valid JSON.');
    if (error instanceof ZodError) throw new SourceError('The body does not match its schema.');
    throw error;
  }
}

export function createFetchJson({ fetch, userAgent }: HttpOptions): FetchJson {
  async function fetchText(url: URL, signal: AbortSignal) {
    try {
      const response = await fetch(url, { headers: { 'User-Agent': userAgent }, signal });
      return { response, text: await response.text() };
    } catch {
      // The original error is not kept as the cause because it can contain the URL.
      throw new SourceError(signal.aborted ? 'The request timed out.' : 'The connection failed.');
    }
  }

  return async ({ url, signal, parse, acceptedErrorStatuses = [] }) => {
    const { response, text } = await fetchText(url, signal);
    if (!response.ok && !acceptedErrorStatuses.includes(response.status)) {
      throw new SourceError(`The HTTP status is ${response.status}.`, response.status);
    }
    return parseBody(text, parse);
  };
}

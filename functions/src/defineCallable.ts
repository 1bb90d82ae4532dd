import { CALLABLE_CONTRACT, type CallableName, type RequestOf, type ResponseOf } from '@waft/core';
import { HttpsError, onCall, type CallableOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import type { CallerContext, ServerContext } from './context';
import { createRefusal } from './createRefusal';

const STACK_FRAME_PATTERN = /^ {4}at .+$/gm;

export type CallableHandler<Name extends CallableName, Context> = (
  context: Context & CallerContext,
  request: RequestOf<Name>,
) => ResponseOf<Name> | Promise<ResponseOf<Name>>;

function describeIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`).join('; ');
}

/** Omits `message` and `cause`, which can quote coordinates, search text or an upstream URL. */
function redactError(error: unknown) {
  if (!(error instanceof Error)) return { errorName: typeof error };
  return {
    errorName: error.name,
    errorCode: 'code' in error ? error.code : undefined,
    stackFrames: error.stack?.match(STACK_FRAME_PATTERN),
  };
}

/** Returns a callable that requires a uid and parses its request before it runs `handler`. */
export function defineCallable<Name extends CallableName, Context extends ServerContext>(
  name: Name,
  options: CallableOptions<unknown>,
  getContext: () => Context,
  handler: CallableHandler<Name, Context>,
) {
  return onCall(options, async ({ auth, data }): Promise<ResponseOf<Name>> => {
    if (!auth) throw createRefusal('unauthenticated');
    const request = CALLABLE_CONTRACT[name].request.safeParse(data);
    if (!request.success) throw createRefusal('invalid_request', describeIssues(request.error));

    try {
      return await handler({ ...getContext(), uid: auth.uid }, request.data);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error(`${name} failed.`, redactError(error));
      throw new HttpsError('internal', `${name} failed.`);
    }
  });
}

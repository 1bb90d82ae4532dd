import {
  CALLABLE_CONTRACT,
  refusalDetailsSchema,
  SECOND_MS,
  type CallableName,
  type RefusalReason,
  type RequestOf,
  type ResponseOf,
} from '@waft/core';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import type { Backend } from '@/dependencies/Backend';
import type { Stores } from '@/stores/loadStores';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const refusalErrorSchema = z.object({ details: refusalDetailsSchema });

/** Returns null for a failure that a retry can fix: a timeout, network error or server fault. */
export function getRefusalReason(error: unknown): RefusalReason | null {
  const reason = refusalErrorSchema.safeParse(error).data?.details.reason ?? null;
  // The Firebase SDK sends a call without a token when the token refresh fails.
  return reason === 'unauthenticated' ? null : reason;
}

export function createApiService(backend: Backend, identity: Stores['identity']) {
  async function signIn(): Promise<string> {
    const uid = await pTimeout(backend.signIn(), { milliseconds: REQUEST_TIMEOUT_MS });
    if (identity.getState().uid !== uid) await identity.update((state) => ({ ...state, uid }));
    return uid;
  }

  async function callFunction<Name extends CallableName>(
    name: Name,
    request: RequestOf<Name>,
  ): Promise<ResponseOf<Name>> {
    const response = await pTimeout(
      signIn().then(() => backend.call(name, request)),
      { milliseconds: REQUEST_TIMEOUT_MS },
    );
    return CALLABLE_CONTRACT[name].response.parse(response);
  }

  return { signIn, signOut: () => backend.signOut(), callFunction };
}

export type ApiService = ReturnType<typeof createApiService>;

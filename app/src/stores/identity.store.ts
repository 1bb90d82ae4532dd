import { z } from 'zod';
import { loadPersistedStore } from './loadPersistedStore';

const identitySchema = z.object({
  /** Null until the first sign-in succeeds. */
  uid: z.string().nullable(),
  contributorToken: z.string(),
  isResetPending: z.boolean(),
});

export type Identity = z.infer<typeof identitySchema>;

export function createIdentity(contributorToken: string): Identity {
  return { uid: null, contributorToken, isResetPending: false };
}

export function loadIdentityStore(createUuid: () => string) {
  return loadPersistedStore('waft:identity', identitySchema, createIdentity(createUuid()));
}

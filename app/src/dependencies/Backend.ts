import type { CallableName } from '@waft/core';

export interface Backend {
  /** Returns the persisted uid, or signs in anonymously when there is none. */
  signIn: () => Promise<string>;
  signOut: () => Promise<void>;
  /** Rejects with the callable's error, whose `details` identify a refusal. */
  call: (name: CallableName, request: unknown) => Promise<unknown>;
}

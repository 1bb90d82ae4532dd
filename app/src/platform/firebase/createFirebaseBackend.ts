import { signInAnonymously, signOut, type Auth } from 'firebase/auth';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { Backend } from '@/dependencies/Backend';

export interface FirebaseServices {
  auth: Auth;
  functions: Functions;
}

export function createFirebaseBackend({ auth, functions }: FirebaseServices): Backend {
  let pendingSignIn: Promise<string> | null = null;

  return {
    signIn() {
      // signInAnonymously returns a stored user, but creates one user per concurrent call.
      pendingSignIn ??= signInAnonymously(auth)
        .then(({ user }) => user.uid)
        .finally(() => {
          pendingSignIn = null;
        });
      return pendingSignIn;
    },

    signOut: () => signOut(auth),

    async call(name, request) {
      // After a failed token refresh httpsCallable sends the request with no token, which turns
      // a retryable network error into an `unauthenticated` refusal. Refreshing first rejects.
      await auth.authStateReady();
      await auth.currentUser?.getIdToken();
      const { data } = await httpsCallable(functions, name)(request);
      return data;
    },
  };
}

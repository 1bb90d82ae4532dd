const USER_VERIFICATION_URL_PATTERN =
  /\/(securetoken\.googleapis\.com\/v1\/token|identitytoolkit\.googleapis\.com\/v1\/accounts:lookup)\?/;
/** Firebase Auth reports a deleted, disabled or expired user with this HTTP status. */
const INVALID_USER_STATUS = 400;

/**
 * At launch the Auth SDK verifies the stored user and deletes it after any error except a network
 * error, HTTP 429 and 503 included. An anonymous user cannot sign in again, so one server fault
 * would cost the device its reports. The returned `fetch` rejects for those responses.
 */
export function treatAuthFaultsAsNetworkErrors(baseFetch: typeof fetch): typeof fetch {
  return async (input, init) => {
    const response = await baseFetch(input, init);
    const isVerification = typeof input === 'string' && USER_VERIFICATION_URL_PATTERN.test(input);
    if (isVerification && !response.ok && response.status !== INVALID_USER_STATUS) {
      throw new TypeError(`Firebase Auth responded with HTTP ${response.status}.`);
    }
    return response;
  };
}

// The scheme is registered in android/app/build.gradle and ios/Rookscout/Info.plist.
const REDIRECT_URL = 'app.rookscout:/oauth';

// react-native-app-auth has no code for a closed browser. These are AppAuth's messages on Android,
// and on iOS its error number -3 inside a sentence in the device's language.
const CANCELLATION_MESSAGE = /User cancelled flow|Data intent is null|appauth\.general\D+3\b/;

function isCancellation(error) {
  return error.code === 'access_denied' || CANCELLATION_MESSAGE.test(error.message);
}

/** OpenID Connect's authorisation code flow with PKCE, in the system browser. */
export function createNativeIdentityProvider({ authorize }) {
  return {
    async signIn({ issuer, clientId }) {
      try {
        const scopes = ['openid', 'email'];
        const { idToken } = await authorize({
          issuer,
          clientId,
          redirectUrl: REDIRECT_URL,
          scopes,
        });
        return { idToken };
      } catch (error) {
        if (isCancellation(error)) return null;
        throw error;
      }
    },
  };
}

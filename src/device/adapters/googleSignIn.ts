import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import type { GoogleSignIn } from '../Device';
import { signInRedirectOf } from '../signInRedirect';

export function createGoogleSignIn(clientId: string, applicationId: string): GoogleSignIn {
  const redirectUri = signInRedirectOf(applicationId);

  return {
    async getIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ['openid', 'profile', 'email'],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      // Closing the browser is `dismiss` on Android and `cancel` on iOS.
      if (result.type !== 'success' && result.type !== 'error') return null;
      if (result.params.error === 'access_denied') return null;
      if (result.error) throw result.error;

      const { code } = result.params;
      if (!code || !request.codeVerifier) throw new Error('Google sent no sign-in code.');
      const { idToken } = await exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
        discovery,
      );
      if (!idToken) throw new Error('Google sent no ID token.');
      return idToken;
    },
  };
}

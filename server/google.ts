import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import type { GoogleIdentity } from './store/store';

/** Resolves to null for a token that isn't good, and rejects when it can't tell. */
export type VerifyGoogleToken = (idToken: string) => Promise<GoogleIdentity | null>;

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Failures that are the token's fault, unlike Google's keys being out of reach. */
const BAD_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function googlePublicKeys(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs'));
}

export function googleVerifier(keys: JWTVerifyGetKey, clientIds: string[]): VerifyGoogleToken {
  return async (idToken) => {
    try {
      const { payload } = await jwtVerify<Partial<GoogleIdentity>>(idToken, keys, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ['exp'],
      });
      if (!payload.sub) return null;
      return { sub: payload.sub, name: payload.name ?? '', email: payload.email ?? '' };
    } catch (error) {
      if (BAD_TOKEN_ERRORS.some((kind) => error instanceof kind)) return null;
      throw error;
    }
  };
}

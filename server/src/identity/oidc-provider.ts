import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import * as oidc from 'openid-client';
import type { IdentityProvider } from '../parts/identity-provider';
import type { ProviderSettings } from '../settings';
import { StartFailure } from '../start-failure';

const TIMEOUT_SECONDS = 10;

function readKey({ id, PRIVATE_KEY = '' }: ProviderSettings): KeyObject {
  try {
    return createPrivateKey(PRIVATE_KEY.replaceAll('\\n', '\n'));
  } catch (cause) {
    throw new StartFailure(`Set OIDC_${id.toUpperCase()}_PRIVATE_KEY to the text of the .p8 file.`, {
      cause,
    });
  }
}

/** Apple has no fixed client secret, and wants a token signed with the team's key instead. */
function signedSecret(settings: ProviderSettings): oidc.ClientAuth {
  const key = readKey(settings);
  return async (server, client, body, headers) => {
    const secret = await new SignJWT({ iss: settings.TEAM_ID, sub: client.client_id, aud: server.issuer })
      .setProtectedHeader({ alg: 'ES256', kid: settings.KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(key);
    oidc.ClientSecretPost(secret)(server, client, body, headers);
  };
}

export function createOidcProvider(settings: ProviderSettings): IdentityProvider {
  const { id, CLIENT_ID, CLIENT_SECRET } = settings;
  const issuer = new URL(settings.ISSUER);
  const worksLikeApple = settings.PRIVATE_KEY !== undefined;
  const authentication = worksLikeApple ? signedSecret(settings) : undefined;
  const execute = issuer.protocol === 'http:' ? [oidc.allowInsecureRequests] : [];

  // Found on first use, so that a provider that is down cannot keep the server from starting.
  let discovered: oidc.Configuration | undefined;
  const discover = async () =>
    (discovered ??= await oidc.discovery(issuer, CLIENT_ID, CLIENT_SECRET, authentication, {
      execute,
      timeout: TIMEOUT_SECONDS,
    }));

  return {
    id,
    name: settings.NAME ?? id.charAt(0).toUpperCase() + id.slice(1),

    async signInUrl({ redirectUri, state, nonce, codeVerifier }) {
      return oidc.buildAuthorizationUrl(await discover(), {
        scope: 'openid email',
        redirect_uri: redirectUri,
        state,
        nonce,
        code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
        ...(worksLikeApple && { response_mode: 'form_post' }),
      }).href;
    },

    async identify(answer, { redirectUri, state, nonce, codeVerifier }) {
      const configuration = await discover();
      const tokens = await oidc.authorizationCodeGrant(configuration, new URL(`${redirectUri}?${answer}`), {
        expectedState: state,
        expectedNonce: nonce,
        pkceCodeVerifier: codeVerifier,
      });
      const claims = tokens.claims();
      if (!claims) throw new Error('The provider sent no ID token.');
      // Some providers give the address only when asked for it.
      const { email, email_verified } =
        !claims.email && configuration.serverMetadata().userinfo_endpoint
          ? await oidc.fetchUserInfo(configuration, tokens.access_token, claims.sub)
          : claims;
      // Apple sends the flag as a string.
      const isVerified = typeof email === 'string' && String(email_verified) === 'true';
      return { issuer: claims.iss, subject: claims.sub, verifiedEmail: isVerified ? email : undefined };
    },
  };
}

import { OAuth2Server, type MutableToken } from 'oauth2-mock-server';

/** An OpenID Connect provider on loopback. It signs everyone in at once, as whoever `claims` describes. */
export async function startIdentityProvider() {
  const claims: Record<string, unknown> = { sub: 'sam', email: 'social@zestover.test', email_verified: true };
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  provider.service.on('beforeTokenSigning', (token: MutableToken) => Object.assign(token.payload, claims));
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;

  return { issuer: provider.issuer.url, claims, service: provider.service, close: () => provider.stop() };
}

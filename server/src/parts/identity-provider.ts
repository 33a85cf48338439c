/** What ties a provider's answer to the sign-in that asked for it. */
interface SignInAttempt {
  redirectUri: string;
  state: string;
  nonce: string;
  codeVerifier: string;
}

export interface Identity {
  issuer: string;
  subject: string;
  /** Missing unless the provider vouches for the address. */
  verifiedEmail?: string;
}

export interface IdentityProvider {
  id: string;
  name: string;
  signInUrl(attempt: SignInAttempt): Promise<string>;
  identify(answer: URLSearchParams, attempt: SignInAttempt): Promise<Identity>;
}

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

import { hash, randomBytes } from 'node:crypto';

export function newSecret(bytes = 32): string {
  return randomBytes(bytes).toString('hex');
}

export function hashOf(text: string): string {
  return hash('sha256', text, 'base64url');
}

import { hash } from 'node:crypto';

/** Tokens have at least 256 bits of entropy, so a fast unsalted hash cannot be reversed. */
export function hashToken(token: string): string {
  return hash('sha256', token);
}

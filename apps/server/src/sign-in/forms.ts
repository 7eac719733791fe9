import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@prepaid-tag/contract/limits';
import { email } from '@prepaid-tag/contract/operator';
import { z } from 'zod';

export const authorizationRequest = z.object({
  redirect_uri: z.string('Is required'),
  state: z.string('Is required').min(1).max(512),
  code_challenge: z.string('Is required').regex(/^[\w-]{43}$/, 'Must be a SHA-256 hash in base64url'),
  code_challenge_method: z.literal('S256', 'Must be S256'),
});
export type AuthorizationRequest = z.output<typeof authorizationRequest>;

const anyPassword = z
  .string('Enter your password')
  .max(MAX_PASSWORD_LENGTH, `Must be ${MAX_PASSWORD_LENGTH} characters or fewer`);
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, `Must be ${MIN_PASSWORD_LENGTH} characters or more`);

export const signInForm = z.object({ email, password: anyPassword.min(1, 'Enter your password') });
export const signUpForm = z.object({ email, password: newPassword });
export const resetForm = z.object({ password: newPassword });
export const resetQuery = z.object({ token: z.string('Is missing from the link') });

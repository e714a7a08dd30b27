import { z } from 'zod';

export const usernameSchema = z
  .string()
  .trim()
  .min(3, 'usernameLength')
  .max(20, { error: 'usernameLength', abort: true })
  .regex(/^\w*$/, 'usernameCharacters');

/** Returns the document id in `usernames`. Firestore reserves ids like `__a__`, hence the prefix. */
export function getUsernameKey(username: string): string {
  return `@${username.toLowerCase()}`;
}

const emailSchema = z.string().trim().toLowerCase().pipe(z.email('emailInvalid'));

export const passwordResetSchema = z.object({ email: emailSchema });

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'passwordRequired'),
});
export type SignInCredentials = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  username: usernameSchema,
  email: emailSchema,
  password: z.string().min(8, 'passwordLength').max(4096),
});
export type SignUpCredentials = z.infer<typeof signUpSchema>;

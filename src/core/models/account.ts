import * as z from 'zod';

import { idField, timeField, typedText } from './fields';
import { LIMITS } from './limits';

export const userSchema = z.object({
  id: idField,
  email: z.string(),
  role: z.enum(['rider', 'volunteer', 'moderator']),
  displayName: z.string(),
  createdAt: timeField,
});
export type User = z.infer<typeof userSchema>;

const emailField = z.string().trim().toLowerCase().max(LIMITS.emailMax).check(z.email());
const passwordField = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);
const displayNameField = typedText(1, LIMITS.displayNameMax);
/** Only the operator's command makes a moderator. */
const chosenRoleField = z.enum(['rider', 'volunteer']);

export const signInSchema = z.object({
  email: emailField,
  password: z.string().min(1).max(LIMITS.passwordMax),
});
export type SignIn = z.infer<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailField,
  password: passwordField,
  displayName: displayNameField,
  role: chosenRoleField.default('rider'),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const accountChangeSchema = z.object({
  displayName: displayNameField.optional(),
  role: chosenRoleField.optional(),
});
export type AccountChange = z.infer<typeof accountChangeSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

import { z } from "zod";
import { createLineSchema, idSchema, instantSchema } from "../core";
import { userSchema } from "../directory";
import {
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH
} from "./limits";

/** A work ID or an e-mail address, normalized as a stored work ID is. */
const loginSchema = createLineSchema(MAX_EMAIL_LENGTH).normalize("NFKC").min(1);
const codeSchema = createLineSchema(40).min(1);
const passwordSchema = z.string().min(1).max(1024, { abort: true });

// Spreading counts code points, so an emoji is one character.
const newPasswordSchema = passwordSchema
  .refine(
    password => [...password].length >= MIN_PASSWORD_LENGTH,
    `too_short:${MIN_PASSWORD_LENGTH}`
  )
  .refine(
    password => [...password].length <= MAX_PASSWORD_LENGTH,
    `too_long:${MAX_PASSWORD_LENGTH}`
  );

export const signInInputSchema = z.object({
  login: loginSchema,
  password: passwordSchema,
  deviceName: createLineSchema(100).default("")
});
export type SignInInput = z.infer<typeof signInInputSchema>;

export const requestCodeInputSchema = z.object({ login: loginSchema });

export const accountCodeInputSchema = z.object({
  login: loginSchema,
  code: codeSchema
});
export type AccountCodeInput = z.infer<typeof accountCodeInputSchema>;

export const setPasswordInputSchema = accountCodeInputSchema.extend({
  password: newPasswordSchema
});
export type SetPasswordInput = z.infer<typeof setPasswordInputSchema>;

export const checkPasswordInputSchema = z.object({
  currentPassword: passwordSchema
});

export const changePasswordInputSchema = checkPasswordInputSchema.extend({
  password: newPasswordSchema
});
export type ChangePasswordInput = z.infer<typeof changePasswordInputSchema>;

export const emailChangeDecisionSchema = z.object({
  /** The address that the user saw, so that a later request cannot be approved unseen. */
  email: createLineSchema(MAX_EMAIL_LENGTH),
  accepted: z.boolean()
});
export type EmailChangeDecision = z.infer<typeof emailChangeDecisionSchema>;

export const accountSchema = userSchema.extend({
  /** An address requested by an admin that awaits this user's confirmation. */
  pendingEmail: z.string().nullable()
});
export type Account = z.infer<typeof accountSchema>;

export const sessionTokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: accountSchema
});
export type SessionTokens = z.infer<typeof sessionTokensSchema>;

export const deviceSessionSchema = z.object({
  id: idSchema,
  deviceName: z.string(),
  createdAt: instantSchema,
  refreshedAt: instantSchema,
  isCurrent: z.boolean()
});
export type DeviceSession = z.infer<typeof deviceSessionSchema>;

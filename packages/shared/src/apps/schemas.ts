import { z } from "zod";
import {
  createLineSchema,
  idSchema,
  instantSchema,
  parseWebOrigin
} from "../core";
import { userSchema } from "../directory";
import { attachmentUrlSchema, BYTES_PER_MEGABYTE } from "../files";

export const HANDOFF_TOKEN_LIFETIME_SECONDS = 60;
export const MAX_APP_ICON_BYTES = 10 * BYTES_PER_MEGABYTE;
const MAX_APP_NAME_LENGTH = 60;
const MAX_ENTRY_URL_LENGTH = 2000;
const MAX_ALLOWED_UNIT_COUNT = 500;
const MAX_CREDENTIAL_LENGTH = 200;

const SECURE_ORIGIN_PATTERN =
  /^https:|^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function isSecureEntryUrl(url: string): boolean {
  return SECURE_ORIGIN_PATTERN.test(parseWebOrigin(url) ?? "");
}

export const thirdPartyAppSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_APP_NAME_LENGTH).min(1),
  /** Empty for an app without an icon. */
  iconUrl: attachmentUrlSchema.or(z.literal("")),
  entryUrl: createLineSchema(MAX_ENTRY_URL_LENGTH)
    .min(1)
    .refine(isSecureEntryUrl, "app_entry_url_invalid"),
  /** Members of these units and their descendants may open the app. */
  allowedUnitIds: z.array(idSchema),
  enabled: z.boolean()
});
export type ThirdPartyApp = z.infer<typeof thirdPartyAppSchema>;

export const appInputSchema = thirdPartyAppSchema.omit({ id: true }).extend({
  allowedUnitIds: z
    .array(idSchema)
    .min(1, "app_units_required")
    .max(MAX_ALLOWED_UNIT_COUNT)
});
export type AppInput = z.infer<typeof appInputSchema>;

export const registerAppSchema = appInputSchema.extend({
  iconUrl: appInputSchema.shape.iconUrl.default(""),
  enabled: z.boolean().default(true)
});

export const appWithSecretSchema = thirdPartyAppSchema.extend({
  /** No other response contains it. */
  secret: z.string()
});
export type AppWithSecret = z.infer<typeof appWithSecretSchema>;

export const appHandoffSchema = z.object({
  token: z.string(),
  /** The entry URL with `token` in its query. */
  url: z.string(),
  expiresAt: instantSchema
});
export type AppHandoff = z.infer<typeof appHandoffSchema>;

const credentialSchema = z.string().min(1).max(MAX_CREDENTIAL_LENGTH);

export const handoffExchangeSchema = z.object({
  secret: credentialSchema,
  token: credentialSchema
});
export type HandoffExchange = z.infer<typeof handoffExchangeSchema>;

/** Everything that an app learns about a user. */
export const handoffIdentitySchema = userSchema.pick({
  id: true,
  workId: true,
  name: true
});
export type HandoffIdentity = z.infer<typeof handoffIdentitySchema>;

import { randomUUID } from "node:crypto";
import {
  createFieldError,
  MAX_APP_ICON_BYTES,
  type AppInput,
  type AppWithSecret,
  type ThirdPartyApp
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import {
  deleteApp,
  insertApp,
  updateAppFields,
  updateAppSecretHash
} from "../../repository/apps/apps";
import { deleteHandoffTokensOfApp } from "../../repository/apps/handoff_tokens";
import { generateSecretToken } from "../accounts/secrets";
import {
  runOrganizationChange,
  type OrganizationChange
} from "../admin/organization_change";
import { requireAdministeredUnit } from "../admin/scope";
import {
  deleteAttachments,
  replaceAttachments
} from "../files/attachment_owners";
import { requireManagedApp } from "./access";
import { addPreviousValues, describeApp, recordAppChange } from "./audit";
import { hashAppSecret } from "./credentials";

async function assertValidApp(
  { transaction, admin }: OrganizationChange,
  { entryUrl, allowedUnitIds }: AppInput
): Promise<void> {
  // The schema also runs on phones, which have no complete URL parser.
  if (!URL.canParse(entryUrl)) {
    throw createFieldError("entryUrl", "app_entry_url_invalid");
  }
  for (const unitId of allowedUnitIds) {
    await requireAdministeredUnit(transaction, admin, unitId);
  }
}

/** Returns the `iconUrl` to store. */
async function replaceIcon(
  { context, transaction, admin }: OrganizationChange,
  id: string,
  iconUrl: string
): Promise<string> {
  const [icon] = await replaceAttachments(
    context,
    transaction,
    admin,
    { type: "app_icon", id },
    iconUrl ? [iconUrl] : [],
    { field: "iconUrl", maxBytes: MAX_APP_ICON_BYTES, kinds: ["image"] }
  );
  return icon?.url ?? "";
}

export function registerApp(
  context: ServerContext,
  actor: Actor,
  input: AppInput
): Promise<AppWithSecret> {
  return runOrganizationChange(context, actor, async change => {
    const { transaction } = change;
    await assertValidApp(change, input);
    const id = randomUUID();
    const secret = generateSecretToken();
    await insertApp(transaction, {
      ...input,
      id,
      iconUrl: await replaceIcon(change, id, input.iconUrl),
      secretHash: hashAppSecret(context.settings, secret),
      createdAt: change.now
    });

    const app = await requireManagedApp(transaction, actor, id);
    const details = await describeApp(transaction, app);
    await recordAppChange(change, "app_registered", details);
    return { ...app, secret };
  });
}

export function updateApp(
  context: ServerContext,
  actor: Actor,
  id: string,
  input: Partial<AppInput>
): Promise<ThirdPartyApp> {
  return runOrganizationChange(context, actor, async change => {
    const { transaction } = change;
    const previousApp = await requireManagedApp(transaction, actor, id);
    const previousDetails = await describeApp(transaction, previousApp);
    const fields = { ...previousApp, ...input };
    await assertValidApp(change, fields);
    const iconUrl = await replaceIcon(change, id, fields.iconUrl);
    await updateAppFields(transaction, { ...fields, iconUrl });
    // Otherwise enabling the app again would make its unexpired tokens valid again.
    if (!fields.enabled) await deleteHandoffTokensOfApp(transaction, id);

    const app = await requireManagedApp(transaction, actor, id);
    const details = await describeApp(transaction, app);
    await recordAppChange(
      change,
      "app_updated",
      addPreviousValues(details, previousDetails)
    );
    return app;
  });
}

export function rotateAppSecret(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<AppWithSecret> {
  return runOrganizationChange(context, actor, async change => {
    const app = await requireManagedApp(change.transaction, actor, id);
    const secret = generateSecretToken();
    const secretHash = hashAppSecret(context.settings, secret);
    await updateAppSecretHash(change.transaction, id, secretHash);
    await recordAppChange(change, "app_secret_rotated", { app: app.name });
    return { ...app, secret };
  });
}

export function removeApp(
  context: ServerContext,
  actor: Actor,
  id: string
): Promise<void> {
  return runOrganizationChange(context, actor, async change => {
    const app = await requireManagedApp(change.transaction, actor, id);
    await deleteAttachments(context, change.transaction, "app_icon", [id]);
    await deleteApp(change.transaction, id);
    await recordAppChange(change, "app_removed", { app: app.name });
  });
}

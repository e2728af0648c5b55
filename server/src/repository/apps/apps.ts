import type { ThirdPartyApp } from "@chancery/shared";
import type { Actor } from "../../context";
import type { Queryable } from "../../db/database";

const SELECT_APPS = `SELECT id, name, icon_url, entry_url, enabled,
    ARRAY(
      SELECT unit_id FROM app_units JOIN units ON units.id = unit_id WHERE app_id = apps.id ORDER BY path
    ) AS allowed_unit_ids
  FROM apps`;

const ACCESS_CONDITIONS = {
  open: `enabled AND EXISTS (
    SELECT FROM app_units WHERE app_id = apps.id AND unit_id = ANY($(actor.unitPathIds)::uuid[]))`,
  // Every allowed unit is in the admin's scope. If all of them were deleted, root admins manage the app.
  manage: `$(actor.role) = 'admin' AND coalesce(
    (SELECT bool_and($(actor.unitId) = ANY(path_ids)) FROM app_units JOIN units ON units.id = unit_id WHERE app_id = apps.id),
    cardinality($(actor.unitPathIds)::uuid[]) = 1)`
};

type AppAccess = keyof typeof ACCESS_CONDITIONS;

/** In order of registration. */
export function selectApps(
  database: Queryable,
  actor: Actor,
  access: AppAccess
): Promise<ThirdPartyApp[]> {
  return database.any(
    `${SELECT_APPS} WHERE ${ACCESS_CONDITIONS[access]} ORDER BY created_at, id`,
    { actor }
  );
}

export function selectApp(
  database: Queryable,
  actor: Actor,
  access: AppAccess,
  id: string
): Promise<ThirdPartyApp | null> {
  return database.oneOrNone(
    `${SELECT_APPS} WHERE id = $(id) AND ${ACCESS_CONDITIONS[access]}`,
    { actor, id }
  );
}

export async function matchesAppSecretHash(
  database: Queryable,
  id: string,
  secretHash: string
): Promise<boolean> {
  const row = await database.oneOrNone<object>(
    "SELECT FROM apps WHERE id = $(id) AND secret_hash = $(secretHash)",
    { id, secretHash }
  );
  return row !== null;
}

export function selectAllowedUnitPaths(
  database: Queryable,
  id: string
): Promise<string[]> {
  return database.map(
    "SELECT path FROM app_units JOIN units ON units.id = unit_id WHERE app_id = $(id) ORDER BY path",
    { id },
    (row: { path: string }) => row.path
  );
}

async function replaceAllowedUnits(
  transaction: Queryable,
  app: ThirdPartyApp
): Promise<void> {
  await transaction.none(
    `DELETE FROM app_units WHERE app_id = $(id);
     INSERT INTO app_units (app_id, unit_id) SELECT DISTINCT $(id)::uuid, unnest($(allowedUnitIds)::uuid[])`,
    app
  );
}

export async function insertApp(
  transaction: Queryable,
  app: ThirdPartyApp & { secretHash: string; createdAt: Date }
): Promise<void> {
  await transaction.none(
    `INSERT INTO apps (id, name, icon_url, entry_url, enabled, secret_hash, created_at)
     VALUES ($(id), $(name), $(iconUrl), $(entryUrl), $(enabled), $(secretHash), $(createdAt))`,
    app
  );
  await replaceAllowedUnits(transaction, app);
}

export async function updateAppFields(
  transaction: Queryable,
  app: ThirdPartyApp
): Promise<void> {
  await transaction.none(
    "UPDATE apps SET name = $(name), icon_url = $(iconUrl), entry_url = $(entryUrl), enabled = $(enabled) WHERE id = $(id)",
    app
  );
  await replaceAllowedUnits(transaction, app);
}

export async function updateAppSecretHash(
  database: Queryable,
  id: string,
  secretHash: string
): Promise<void> {
  await database.none(
    "UPDATE apps SET secret_hash = $(secretHash) WHERE id = $(id)",
    { id, secretHash }
  );
}

export async function deleteApp(
  database: Queryable,
  id: string
): Promise<void> {
  await database.none("DELETE FROM apps WHERE id = $(id)", { id });
}

import {
  createNotFoundError,
  type List,
  type ThirdPartyApp
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import type { Queryable } from "../../db/database";
import { selectApp, selectApps } from "../../repository/apps/apps";

export async function listApps(
  { database }: ServerContext,
  actor: Actor
): Promise<List<ThirdPartyApp>> {
  return { items: await selectApps(database, actor, "open") };
}

export async function listManagedApps(
  { database }: ServerContext,
  actor: Actor
): Promise<List<ThirdPartyApp>> {
  return { items: await selectApps(database, actor, "manage") };
}

export async function requireManagedApp(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<ThirdPartyApp> {
  const app = await selectApp(database, actor, "manage", id);
  if (!app) throw createNotFoundError("App", id);
  return app;
}

export async function canReadAppIcon(
  database: Queryable,
  actor: Actor,
  id: string
): Promise<boolean> {
  const app =
    (await selectApp(database, actor, "open", id)) ??
    (await selectApp(database, actor, "manage", id));
  return app !== null;
}

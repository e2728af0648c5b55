import type { List, User } from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import {
  deleteContact,
  insertContact,
  selectContacts
} from "../../repository/directory/contacts";
import { getUser } from "./users";

export async function listContacts(
  { database }: ServerContext,
  actor: Actor
): Promise<List<User>> {
  return { items: await selectContacts(database, actor.id) };
}

export async function addContact(
  context: ServerContext,
  actor: Actor,
  contactId: string
): Promise<void> {
  const contact = await getUser(context, contactId);
  await insertContact(context.database, actor.id, contact.id);
  context.hub.publishChange([actor.id], "directory");
}

export async function removeContact(
  context: ServerContext,
  actor: Actor,
  contactId: string
): Promise<void> {
  await deleteContact(context.database, actor.id, contactId);
  context.hub.publishChange([actor.id], "directory");
}

import type {
  WorkspaceSearchQuery,
  WorkspaceSearchResults
} from "@chancery/shared";
import type { Actor, ServerContext } from "../../context";
import { searchMessages } from "../chat/message_search";
import { listUsers } from "../directory/users";
import { searchDrive } from "../drive/search";
import { searchMail } from "../mail/mail_search";
import { parseQueryTerms } from "./tokenizer";

/** Each feature's search applies its own access rules. */
export async function searchWorkspace(
  context: ServerContext,
  actor: Actor,
  query: WorkspaceSearchQuery
): Promise<WorkspaceSearchResults> {
  // The directory and the drive list everything for an empty query.
  if (parseQueryTerms(query.q).length === 0) {
    return { people: [], messages: [], mail: [], files: [] };
  }

  const [people, messages, mail, files] = await Promise.all([
    listUsers(context, { ...query, includeDisabled: false }),
    searchMessages(context, actor, query),
    searchMail(context, actor, query),
    searchDrive(context, actor, query)
  ]);
  return {
    people: people.items,
    messages: messages.items,
    mail: mail.items,
    files: files.items
  };
}

import { getFileKind, type ClientEvents } from "@chancery/shared";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import { openChatCaller, type ChatCaller } from "../server/chat_caller";
import { CHAT_SCRIPTS, type ChatScript, type ScriptLine } from "./chat_scripts";
import type { SampleOffice } from "./sample_office";

const CHAT_AGE_DAYS = 14;

async function callAsUser<Result>(
  office: SampleOffice,
  workId: string,
  action: (caller: ChatCaller) => Promise<Result>
): Promise<Result> {
  const caller = await openChatCaller(
    office.serverUrl,
    office.getUser(workId).getAccessToken()
  );
  return action(caller).finally(() => caller.close());
}

async function buildContent(
  { getUser }: SampleOffice,
  [, workId, text, options = {}]: ScriptLine
): Promise<Partial<ClientEvents["message.send"]>> {
  if (options.cardOf) {
    return { kind: "card", cardUserId: getUser(options.cardOf).id };
  }
  if (!options.generateFile) {
    return {
      body: text,
      mentionIds: options.mentions?.map(mentioned => getUser(mentioned).id)
    };
  }

  const { url } = await getUser(workId).call("uploadAttachment", {
    query: { name: text },
    body: await options.generateFile()
  });
  return getFileKind(text) === "image"
    ? { kind: "image", attachmentUrl: url, media: { width: 1280, height: 960 } }
    : { kind: "file", attachmentUrl: url };
}

/** Returns the message's id. */
async function sendLine(
  office: SampleOffice,
  conversationId: string,
  line: ScriptLine,
  earlierIds: string[]
): Promise<string> {
  const [minutesAgo, workId, , { replyToIndex, isRecalled, reactions } = {}] =
    line;
  office.clock.setTime(subMinutes(office.now, minutesAgo));
  const content = await buildContent(office, line);
  const replyToId =
    replyToIndex === undefined ? undefined : earlierIds[replyToIndex];
  const { id } = await callAsUser(office, workId, caller =>
    caller.sendMessage(conversationId, { ...content, replyToId })
  );

  if (isRecalled) {
    await callAsUser(office, workId, caller => caller.recallMessage(id));
  }
  if (reactions) {
    const [emoji, workIds] = reactions;
    for (const user of workIds.map(office.getUser)) {
      await user.call("setMessageReaction", {
        params: { id },
        body: { emoji, isActive: true }
      });
    }
  }
  return id;
}

async function loadChat(
  office: SampleOffice,
  { name, workIds, lines, unreadCounts = {}, pinnedBy = [] }: ChatScript
): Promise<void> {
  const [creatorWorkId, ...otherWorkIds] = workIds;
  office.clock.setTime(subDays(office.now, CHAT_AGE_DAYS));
  const { id } = await office
    .getUser(creatorWorkId)
    .call("createConversation", {
      body: {
        type: name ? "group" : "direct",
        name,
        memberIds: otherWorkIds.map(workId => office.getUser(workId).id)
      }
    });

  const messageIds: string[] = [];
  for (const line of lines) {
    messageIds.push(await sendLine(office, id, line, messageIds));
  }
  for (const workId of workIds) {
    const readIds = messageIds.slice(
      0,
      lines.length - (unreadCounts[workId] ?? 0)
    );
    await callAsUser(office, workId, caller => caller.markRead(id, readIds));
  }
  for (const user of pinnedBy.map(office.getUser)) {
    await user.call("updateConversationSettings", {
      params: { id },
      body: { isPinned: true }
    });
  }
}

export async function loadSampleChats(office: SampleOffice): Promise<void> {
  for (const script of CHAT_SCRIPTS) await loadChat(office, script);
}

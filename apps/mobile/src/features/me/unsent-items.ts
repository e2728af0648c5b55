import {
  isDriveUpload,
  isQueuedMessage,
  isQueuedRequest,
  type ChatClient,
  type QueuedRequest,
  type QueueItem
} from "@chancery/client";
import {
  getConversationTitle,
  getMessageText,
  routes,
  type Topic
} from "@chancery/shared";
import type { TFunction } from "i18next";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Send from "lucide-react-native/icons/send";
import Stamp from "lucide-react-native/icons/stamp";
import type { IconComponent } from "../../components/ui";
import { collapseWhitespace, type TranslationKey } from "../../i18n";
import type { TileColor } from "../../styles";
import { describeContent } from "../chat";

interface ItemKind {
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
}

const KINDS_BY_TOPIC: Partial<Record<Topic, ItemKind>> = {
  approvals: {
    labelKey: "profile.unsent.kinds.approvals",
    icon: Stamp,
    color: "blue"
  },
  chat: {
    labelKey: "profile.unsent.kinds.message",
    icon: MessageCircle,
    color: "green"
  },
  checkIns: {
    labelKey: "profile.unsent.kinds.checkIns",
    icon: MapPin,
    color: "amber"
  },
  drive: {
    labelKey: "profile.unsent.kinds.drive",
    icon: CloudUpload,
    color: "amber"
  },
  mail: { labelKey: "profile.unsent.kinds.mail", icon: Mail, color: "sky" },
  workLogs: {
    labelKey: "workLogs.detailTitle",
    icon: NotebookPen,
    color: "green"
  }
};

const OTHER_KIND: ItemKind = {
  labelKey: "profile.unsent.kinds.other",
  icon: Send,
  color: "green"
};

/** The request fields, at any depth, that hold text typed by the user. */
const TEXT_FIELDS = new Set([
  "address",
  "body",
  "category",
  "description",
  "destination",
  "done",
  "issues",
  "note",
  "planned",
  "purpose",
  "reason",
  "subject",
  "title"
]);

function listTypedTexts(input: unknown): string[] {
  if (typeof input !== "object" || input === null) return [];
  return Object.entries(input).flatMap(([field, value]) =>
    typeof value === "string" && value !== "" && TEXT_FIELDS.has(field)
      ? [value]
      : listTypedTexts(value)
  );
}

function getItemTopic({ kind, payload }: QueueItem): Topic {
  if (kind === "message") return "chat";
  if (kind === "driveUpload") return "drive";
  return routes[(payload as QueuedRequest).route].topic;
}

export function getItemKind(item: QueueItem): ItemKind {
  return KINDS_BY_TOPIC[getItemTopic(item)] ?? OTHER_KIND;
}

/** What the user typed, or a file's name. It is empty for an item such as a voice clip. */
export function getItemText(item: QueueItem): string {
  if (isQueuedMessage(item)) return getMessageText(item.payload.content);
  if (isDriveUpload(item)) return item.payload.file.name;
  return listTypedTexts(item.payload).join("\n\n");
}

/** A request is labelled with its type, and a message with its chat unless the user is no longer a member. */
export function getItemLabel(
  t: TFunction,
  chat: ChatClient,
  item: QueueItem
): string {
  if (isQueuedRequest(item, "saveApprovalRequest")) {
    return t(`approvals.types.${item.payload.input.body.type}`);
  }
  if (isQueuedRequest(item, "saveMailDraft")) {
    return t("profile.unsent.kinds.mailDraft");
  }
  if (isQueuedRequest(item, "discardMailDraft")) return t("mail.discardDraft");
  const conversation =
    isQueuedMessage(item) &&
    chat.conversationStore.getState()[item.payload.input.conversationId];
  if (!conversation) return t(getItemKind(item).labelKey);
  return t("profile.unsent.messageTo", {
    name: getConversationTitle(conversation, chat.peopleStore.getState())
  });
}

/** The item's content on one line. */
export function getItemPreview(t: TFunction, item: QueueItem): string {
  const text = collapseWhitespace(getItemText(item));
  return isQueuedMessage(item)
    ? describeContent(t, item.payload.content.kind, text)
    : text;
}

import type { ChatMessage } from "@chancery/client";
import { isMessageRecallable } from "@chancery/shared";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Forward from "lucide-react-native/icons/forward";
import Reply from "lucide-react-native/icons/reply";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import {
  useCopyText,
  useDiscardQueuedItem,
  type SheetAction
} from "../../../components/ui";
import { useSession } from "../../../hooks";
import { usePlatform } from "../../../platform";
import { useSaveToPhotos, useShareFile } from "../../files";
import { useChatScreen } from "../chat-screen-context";
import { getMessageAttachment, isPictureOrVideo } from "../message-attachments";
import { useSendToChats } from "../picker/use-send-to-chats";

/** Actions that send something: a reply, a forward, or the unsent message itself. */
export function useSendActions(
  message: ChatMessage,
  canReply: boolean
): SheetAction[] {
  const { t } = useTranslation();
  const { chat, sendQueue } = useSession();
  const { composerStore, inputRef } = useChatScreen();
  const sendToChats = useSendToChats();
  const { id, seq, state } = message;

  function startReply(): void {
    composerStore.setState({ replyTo: { id, seq } });
    inputRef.current?.focus();
  }

  if (state === "failed") {
    return [
      {
        label: t("chatScreens.unsent.resend"),
        icon: RotateCw,
        onPress: () => sendQueue.resendItem(id)
      }
    ];
  }
  if (state === "queued") {
    return [
      {
        label: t("common.retry"),
        icon: RotateCw,
        onPress: () => sendQueue.skipBackoff()
      }
    ];
  }
  return [
    canReply && {
      label: t("chatScreens.actions.reply"),
      icon: Reply,
      onPress: startReply
    },
    {
      label: t("chatScreens.actions.forward"),
      icon: Forward,
      onPress: () =>
        sendToChats(conversationId =>
          chat.forwardMessage(conversationId, message)
        )
    }
  ].filter(action => action !== false);
}

/** Actions that hand the content to the phone. */
export function useExportActions(message: ChatMessage): SheetAction[] {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const copyText = useCopyText();
  const shareFile = useShareFile();
  const saveToPhotos = useSaveToPhotos();
  const attachment = getMessageAttachment(message);
  const { body } = message;

  return [
    body !== "" && {
      label: t("common.copy"),
      icon: Copy,
      onPress: () => copyText(body)
    },
    message.kind !== "card" && {
      label: t("common.share"),
      icon: Share2,
      onPress: () =>
        attachment ? shareFile(attachment) : shareSheet.shareText(body)
    },
    attachment !== undefined &&
      isPictureOrVideo(message) && {
        label: t("files.saveToPhotos"),
        icon: Download,
        onPress: () => saveToPhotos(attachment)
      }
  ].filter(action => action !== false);
}

/** Recall or Discard, if either applies. */
export function useRemovalAction(message: ChatMessage): SheetAction | null {
  const { t } = useTranslation();
  const { chat, realtime, userId } = useSession();
  const discardItem = useDiscardQueuedItem();
  if (message.state !== "sent") {
    return {
      label: t("common.discard"),
      icon: Trash,
      onPress: () => discardItem(message.id)
    };
  }
  if (!isMessageRecallable(message, userId, realtime.getServerTime())) {
    return null;
  }
  return {
    label: t("chatScreens.actions.recall"),
    icon: Undo2,
    onPress: () => chat.recallMessage(message.id)
  };
}

import type { ChatConversation } from "@chancery/client";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import CheckCheck from "lucide-react-native/icons/check-check";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import { useTranslation } from "react-i18next";
import type { SwipeAction } from "../../../components/ui";
import { useSession } from "../../../hooks";

/** What a swipe and a long press on a conversation's row offer. */
export function useConversationActions({
  id,
  isPinned,
  isMuted,
  unreadCount,
  lastSeq
}: ChatConversation): SwipeAction[] {
  const { t } = useTranslation();
  const { chat } = useSession();
  const actions: SwipeAction[] = [
    {
      label: t(isPinned ? "chatScreens.list.unpin" : "chatScreens.list.pin"),
      icon: isPinned ? PinOff : Pin,
      tone: "success",
      onPress: () => chat.updateSettings(id, { isPinned: !isPinned })
    },
    {
      label: t(isMuted ? "chatScreens.list.unmute" : "chatScreens.list.mute"),
      icon: isMuted ? Bell : BellOff,
      tone: "neutral",
      onPress: () => chat.updateSettings(id, { isMuted: !isMuted })
    }
  ];
  if (unreadCount > 0) {
    actions.push({
      label: t("chatScreens.list.clearBadge"),
      icon: CheckCheck,
      tone: "info",
      onPress: () => chat.updateSettings(id, { badgeClearedSeq: lastSeq })
    });
  }
  return actions;
}

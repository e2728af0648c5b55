import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Search from "lucide-react-native/icons/search";
import type { IconComponent } from "../../../components/ui";
import type { TranslationKey } from "../../../i18n";
import type { AppNavigation } from "../../../navigation";
import type { TileColor } from "../../../styles";

interface ChatActionTarget {
  conversationId: string;
  title: string;
  /** The active members other than the user. */
  memberIds: string[];
}

interface ChatAction {
  labelKey: TranslationKey;
  icon: IconComponent;
  color: TileColor;
  onPress: (navigation: AppNavigation, target: ChatActionTarget) => unknown;
}

/** From top to bottom, on the details screen of every chat. */
export const chatActions: ChatAction[] = [
  {
    labelKey: "search.inChat",
    icon: Search,
    color: "blue",
    onPress: (navigation, { conversationId, title }) =>
      navigation.navigate("ChatSearch", { conversationId, title })
  },
  {
    labelKey: "calendar.scheduleMeeting",
    icon: CalendarPlus,
    color: "coral",
    onPress: (navigation, { title, memberIds }) =>
      navigation.navigate("NewEvent", {
        // The title of a direct chat is the other person's name.
        title: memberIds.length > 1 ? title : "",
        attendeeIds: memberIds
      })
  }
];

import BookUser from "lucide-react-native/icons/book-user";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRound from "lucide-react-native/icons/user-round";
import type { ComponentType } from "react";
import type { IconComponent } from "../components/ui";
import { useUnreadMessageCount } from "../features/chat";
import { MessagesScreen } from "../features/chat/screens/MessagesScreen";
import { DirectoryScreen } from "../features/directory/screens/DirectoryScreen";
import { useMeBadgeCount } from "../features/me";
import { MeScreen } from "../features/me/screens/MeScreen";
import { WorkbenchScreen } from "../features/workbench/screens/WorkbenchScreen";
import type { TabParamList } from "./types";

export interface TabDefinition {
  name: keyof TabParamList;
  icon: IconComponent;
  component: ComponentType;
  useBadgeCount?: () => number;
}

/** From left to right. The app opens on the first. */
export const tabs: TabDefinition[] = [
  {
    name: "Messages",
    icon: MessageCircle,
    component: MessagesScreen,
    useBadgeCount: useUnreadMessageCount
  },
  { name: "Directory", icon: BookUser, component: DirectoryScreen },
  { name: "Workbench", icon: LayoutGrid, component: WorkbenchScreen },
  {
    name: "Me",
    icon: UserRound,
    component: MeScreen,
    useBadgeCount: useMeBadgeCount
  }
];

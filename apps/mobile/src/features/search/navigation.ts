import type { ScreenMap } from "../../navigation";
import { ChatSearchScreen } from "./screens/ChatSearchScreen";
import { SearchScreen } from "./screens/SearchScreen";

export type SearchParamList = {
  Search: { initialText: string } | undefined;
  ChatSearch: { conversationId: string; title: string };
};

export const searchScreens: ScreenMap<SearchParamList> = {
  Search: SearchScreen,
  ChatSearch: ChatSearchScreen
};

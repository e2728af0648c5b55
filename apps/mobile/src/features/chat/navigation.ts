import type { ScreenMap } from "../../navigation";

export type ChatParamList = Record<never, never>;

export const chatScreens: ScreenMap<ChatParamList> = {};

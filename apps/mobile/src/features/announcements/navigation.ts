import type { ScreenMap } from "../../navigation";

export type AnnouncementsParamList = Record<never, never>;

export const announcementsScreens: ScreenMap<AnnouncementsParamList> = {};

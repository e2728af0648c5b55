import type { ScreenMap } from "../../navigation";

export type MailParamList = Record<never, never>;

export const mailScreens: ScreenMap<MailParamList> = {};

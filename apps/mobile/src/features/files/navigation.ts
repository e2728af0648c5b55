import type { ScreenMap } from "../../navigation";

export type FilesParamList = Record<never, never>;

export const filesScreens: ScreenMap<FilesParamList> = {};

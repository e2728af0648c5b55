import { en } from "./en";
import { zhCN } from "./zh-CN";

export const translations = { en, "zh-CN": zhCN };
export type Language = keyof typeof translations;
export type Translation = typeof en;

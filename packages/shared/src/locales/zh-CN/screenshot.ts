import type { screenshot as english } from "../en/screenshot";

export const screenshot: typeof english = { text: {} };

import type { chatScreens as english } from "../en/chat-screens";

export const chatScreens: typeof english = { text: {} };

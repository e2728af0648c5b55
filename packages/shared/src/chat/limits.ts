export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_GROUP_NAME_LENGTH = 80;
/** Both counts include the creator. The minimum applies only when a group is created. */
export const MIN_GROUP_MEMBERS = 3;
export const MAX_GROUP_MEMBERS = 500;
export const GROUP_PREVIEW_MEMBER_COUNT = 4;
export const RECALL_WINDOW_MS = 120_000;
export const MAX_CACHED_MESSAGES = 1000;
export const MAX_CONVERSATIONS_PER_CATCH_UP = 10;
export const MAX_MESSAGE_IDS_PER_READ = 200;
export const MAX_MESSAGE_VOICE_LEVELS = 64;
export const REACTION_EMOJIS = ["👍", "✅", "❤️", "😄", "🎉", "🙏"] as const;

export const chatClientEventSchemas = {};

export type ChatServerEvents = Record<never, never>;

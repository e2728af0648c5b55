export const common = { text: {} };

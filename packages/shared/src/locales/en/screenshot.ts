export const screenshot = { text: {} };

export const chatScreens = { text: {} };

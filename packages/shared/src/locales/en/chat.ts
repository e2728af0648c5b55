export const chat = { text: {}, errors: {} };

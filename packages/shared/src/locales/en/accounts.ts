export const accounts = { text: {}, errors: {} };

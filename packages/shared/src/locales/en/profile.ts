export const profile = { text: {}, errors: {} };

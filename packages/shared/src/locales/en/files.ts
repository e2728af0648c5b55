export const files = { text: {}, errors: {} };

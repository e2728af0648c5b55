export const directory = { text: {}, errors: {} };

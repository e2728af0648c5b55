export const search = { text: {}, errors: {} };

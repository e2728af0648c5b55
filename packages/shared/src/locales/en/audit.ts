export const audit = { text: {}, errors: {} };

export const attendance = { text: {}, errors: {} };

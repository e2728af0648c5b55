export const checkIns = { text: {}, errors: {} };

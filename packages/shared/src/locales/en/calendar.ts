export const calendar = { text: {}, errors: {}, notifications: {} };

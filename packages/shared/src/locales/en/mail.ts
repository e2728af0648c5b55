export const mail = { text: {}, errors: {}, notifications: {} };

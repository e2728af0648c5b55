export const workLogs = { text: {}, errors: {}, notifications: {} };

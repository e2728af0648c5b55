export const announcements = { text: {}, errors: {}, notifications: {} };

export const apps = { text: {}, errors: {} };

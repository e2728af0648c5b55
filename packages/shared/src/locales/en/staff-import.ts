export const staffImport = { text: {}, errors: {} };

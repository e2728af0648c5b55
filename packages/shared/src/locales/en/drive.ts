export const drive = { text: {}, errors: {} };

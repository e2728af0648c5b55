export const approvals = { text: {}, errors: {}, notifications: {} };

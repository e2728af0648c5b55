export const workbench = { text: {} };

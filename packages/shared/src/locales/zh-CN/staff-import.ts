import type { staffImport as english } from "../en/staff-import";

export const staffImport: typeof english = { text: {}, errors: {} };

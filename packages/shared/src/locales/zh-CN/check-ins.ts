import type { checkIns as english } from "../en/check-ins";

export const checkIns: typeof english = { text: {}, errors: {} };

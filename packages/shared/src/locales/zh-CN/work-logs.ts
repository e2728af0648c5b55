import type { workLogs as english } from "../en/work-logs";

export const workLogs: typeof english = {
  text: {},
  errors: {},
  notifications: {}
};

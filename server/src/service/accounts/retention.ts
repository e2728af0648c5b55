import { SESSION_IDLE_TIMEOUT_DAYS } from "@chancery/shared";
import { subDays } from "date-fns/subDays";
import type { ServerContext } from "../../context";
import { deleteLoginFailuresBefore } from "../../repository/accounts/login_failures";
import { deleteSessionsRefreshedBefore } from "../../repository/accounts/sessions";

const LOGIN_FAILURE_RETENTION_DAYS = 7;

export async function deleteExpiredAccountData({
  database,
  clock
}: ServerContext): Promise<void> {
  await deleteSessionsRefreshedBefore(
    database,
    subDays(clock.now(), SESSION_IDLE_TIMEOUT_DAYS)
  );
  await deleteLoginFailuresBefore(
    database,
    subDays(clock.now(), LOGIN_FAILURE_RETENTION_DAYS)
  );
}

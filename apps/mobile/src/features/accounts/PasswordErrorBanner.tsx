import type { ApiError } from "@chancery/shared";
import { roundToNearestMinutes } from "date-fns/roundToNearestMinutes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../components/ui";
import { useScreenReaderAlert } from "../../hooks";
import { translateError, useFormatters } from "../../i18n";

/** Why a password was refused, with the unlock time if the account is locked. */
export function PasswordErrorBanner({ error }: { error: ApiError }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { unlockAt } = error.details;
  // Rounded up, so that the account is open by the time shown.
  const message = unlockAt
    ? t("accounts.lockedUntil", {
        time: formatTime(
          roundToNearestMinutes(unlockAt, { roundingMethod: "ceil" })
        )
      })
    : translateError(t, error);
  useScreenReaderAlert(message);
  return <Banner tone="danger" message={message} />;
}

import { isQueuedRequest } from "@chancery/client";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "../../components/ui";
import { useApiQuery, useSession } from "../../hooks";
import { translateFailure } from "../../i18n";
import { useAppNavigation } from "../../navigation";
import { useOwnLeaveLedger } from "./use-leave-ledger";

/** Keeps what the forms need offline in the cache, and reports a queued request that the server refused. */
export function OfflineRequestSupport(): null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sendQueue } = useSession();
  const { showToast } = useToast();
  useApiQuery("getApprovalPlans", {}, { isBackground: true });
  useOwnLeaveLedger({ isBackground: true });

  useEffect(
    () =>
      sendQueue.events.subscribe("failed", item => {
        if (!isQueuedRequest(item, "saveApprovalRequest") || !item.failure) {
          return;
        }
        const { type } = item.payload.input.body;
        showToast(
          t("approvals.form.refused", {
            reason: translateFailure(t, item.failure)
          }),
          {
            tone: "danger",
            action: {
              label: t("approvals.form.view"),
              onPress: () => navigation.navigate("MyRequests", { type })
            }
          }
        );
      }),
    [navigation, sendQueue, showToast, t]
  );
  return null;
}

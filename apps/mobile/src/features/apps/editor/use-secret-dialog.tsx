import type { AppWithSecret } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import {
  Button,
  DialogPanel,
  RowGroup,
  useOverlay
} from "../../../components/ui";
import { CopyableRow } from "./CopyableRow";

/** Returns a function that shows an app's credentials, and resolves when the dialog closes. */
export function useSecretDialog(): (app: AppWithSecret) => Promise<unknown> {
  const { t } = useTranslation();
  const openOverlay = useOverlay();
  return ({ id, name, secret }) =>
    openOverlay<null>(close => (
      <DialogPanel
        isScrimDisabled
        title={t("apps.credentials.dialogTitle")}
        message={t("apps.credentials.dialogMessage", { name })}
      >
        <RowGroup>
          <CopyableRow label={t("apps.credentials.appId")} value={id} />
          <CopyableRow label={t("apps.credentials.secret")} value={secret} />
        </RowGroup>
        <Button
          isCompact
          label={t("common.done")}
          onPress={() => close(null)}
        />
      </DialogPanel>
    ));
}

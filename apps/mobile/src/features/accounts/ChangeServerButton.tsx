import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text, useConfirm } from "../../components/ui";
import { useConnection, usePreference } from "../../hooks";

export function ChangeServerButton(): ReactNode {
  const { t } = useTranslation();
  const { serverUrl, sessionManager } = useConnection();
  const [, setServerUrl] = usePreference("serverUrl");
  const confirm = useConfirm();

  async function changeServer(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("accounts.server.changeTitle"),
      message: t("accounts.server.changeMessage"),
      confirmLabel: t("accounts.server.changeConfirm"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    // An expired session leaves its unsent items behind, and they must not reach another server.
    await sessionManager.signOut();
    setServerUrl(null);
  }

  return (
    <>
      <Button
        variant="text"
        label={t("accounts.server.change")}
        onPress={changeServer}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {serverUrl}
      </Text>
    </>
  );
}

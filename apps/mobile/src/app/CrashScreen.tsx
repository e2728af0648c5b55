import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Text, type PressHandler } from "../components/ui";
import { WelcomeLayout } from "../features/accounts";
import { usePlatform } from "../platform";

export function CrashScreen({ onRetry }: { onRetry: PressHandler }): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = usePlatform();
  return (
    <WelcomeLayout
      title={t("profile.crash.title")}
      description={t("profile.crash.description")}
      footer={
        <Text variant="caption" color="textSecondary" align="center">
          {t("profile.crash.hint", { version: appVersion })}
        </Text>
      }
    >
      <Button label={t("profile.crash.retry")} onPress={onRetry} />
    </WelcomeLayout>
  );
}

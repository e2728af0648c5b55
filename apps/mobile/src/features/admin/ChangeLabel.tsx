import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "../../components/ui";

/** The `trailing` of a row that opens a picker. */
export function ChangeLabel(): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="captionStrong" color="accent">
      {t("admin.change")}
    </Text>
  );
}

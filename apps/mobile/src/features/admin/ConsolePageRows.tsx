import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "../../components/ui";
import { useAppNavigation } from "../../navigation";
import type { ConsolePage } from "./console-pages";

interface ConsolePageRowsProps {
  pages: ConsolePage[];
  /** The id of the unit or the member. */
  recordId: string;
}

export function ConsolePageRows({
  pages,
  recordId
}: ConsolePageRowsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return pages.map(page => (
    <Row
      key={page.labelKey}
      title={t(page.labelKey)}
      icon={page.icon}
      iconColor={page.color}
      onPress={() => page.onPress(navigation, recordId)}
    />
  ));
}

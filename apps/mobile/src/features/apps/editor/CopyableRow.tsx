import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DetailRow, useToast } from "../../../components/ui";
import { usePlatform } from "../../../platform";

interface CopyableRowProps {
  label: string;
  value: string;
}

export function CopyableRow({ label, value }: CopyableRowProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showToast } = useToast();

  function copyValue(): void {
    clipboard.copyText(value);
    showToast(t("common.copied"));
  }

  return (
    <DetailRow
      label={label}
      value={value}
      actionIcon={Copy}
      onPress={copyValue}
    />
  );
}

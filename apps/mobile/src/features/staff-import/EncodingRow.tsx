import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, useActionSheet } from "../../components/ui";
import { ChangeLabel } from "../admin";

const ENCODINGS = [
  "UTF-8",
  "GB18030",
  "Big5",
  "windows-1252",
  "windows-1250",
  "windows-1251",
  "macintosh",
  "UTF-16LE"
] as const;

interface EncodingRowProps {
  encoding: string;
  /** Names as this encoding reads them. */
  sampleNames: string[];
  onChange: (encoding: string) => void;
}

export function EncodingRow({
  encoding,
  sampleNames,
  onChange
}: EncodingRowProps): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();

  function showEncodings(): void {
    showActionSheet({
      title: t("staffImport.chooseEncoding"),
      actions: ENCODINGS.map(option => ({
        label: option,
        description: t(`staffImport.encodings.${option}`),
        isSelected: option === encoding,
        onPress: () => onChange(option)
      }))
    });
  }

  return (
    <Row
      title={t("staffImport.readAs", { encoding })}
      subtitle={sampleNames.join(" · ") || t("staffImport.encodingHint")}
      icon={Languages}
      iconColor="violet"
      trailing={<ChangeLabel />}
      onPress={showEncodings}
    />
  );
}

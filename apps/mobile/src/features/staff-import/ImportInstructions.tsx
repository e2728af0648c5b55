import { staffFieldSchema } from "@chancery/shared";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, DetailRow, RowGroup, Text } from "../../components/ui";
import { useShareExport } from "../../hooks";
import { useLanguage } from "../../i18n";

export function ImportInstructions(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareExport = useShareExport();
  return (
    <>
      <Card>
        <Text role="heading" variant="sectionTitle">
          {t("staffImport.introTitle")}
        </Text>
        <Text color="textSecondary">{t("staffImport.intro")}</Text>
        <Button
          isCompact
          variant="secondary"
          icon={FileDown}
          label={t("staffImport.getTemplate")}
          onPress={() =>
            shareExport(
              "getStaffTemplate",
              { query: { language } },
              `${t("staffImport.templateName")}.xlsx`
            )
          }
        />
      </Card>
      <RowGroup
        title={t("staffImport.columns")}
        footnote={t("staffImport.columnsHint")}
      >
        {staffFieldSchema.options.map(field => (
          <DetailRow
            key={field}
            label={t(`admin.fields.${field}`)}
            value={t(`staffImport.instructions.${field}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

import type { StaffImportResult } from "@chancery/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "../../components/ui";
import { CountTiles } from "../admin";

export function ImportCounts({
  result
}: {
  result: StaffImportResult;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <CountTiles
        tiles={[
          {
            label: t("staffImport.tabs.additions"),
            count: result.created,
            color: "accent"
          },
          {
            label: t("staffImport.tabs.updates"),
            count: result.updated,
            color: "info"
          },
          { label: t("staffImport.unchanged"), count: result.unchanged },
          {
            label: t("staffImport.tabs.units"),
            count: result.newUnitPaths.length
          }
        ]}
      />
    </RowGroup>
  );
}

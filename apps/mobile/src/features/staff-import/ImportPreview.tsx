import type { LocalFile } from "@chancery/client";
import type { StaffImportResult } from "@chancery/shared";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Row,
  RowGroup,
  Screen,
  useConfirm
} from "../../components/ui";
import { ChangeLabel } from "../admin";
import { EncodingRow } from "./EncodingRow";
import { ImportCounts } from "./ImportCounts";
import { listSampleNames } from "./preview-rows";
import { PreviewList } from "./PreviewList";
import { useStaffImport } from "./use-staff-import";

interface ImportPreviewProps {
  file: LocalFile;
  onPickFile: () => Promise<void>;
  onApplied: (result: StaffImportResult) => void;
}

export function ImportPreview({
  file,
  onPickFile,
  onApplied
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { preview, encoding, setEncoding, applyImport } = useStaffImport(file);
  const result = preview.data;
  const changeCount =
    result?.errorCount === 0 ? result.created + result.updated : 0;

  async function confirmImport(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("staffImport.confirmTitle", { count: changeCount }),
      message: t(
        result?.created
          ? "staffImport.confirmInvitations"
          : "staffImport.confirmChanges"
      ),
      confirmLabel: t("staffImport.confirm")
    });
    if (!isConfirmed) return;
    const outcome = await applyImport();
    if (outcome.isApplied) onApplied(outcome);
  }

  return (
    <Screen
      title={t("staffImport.title")}
      subtitle={t("staffImport.previewSubtitle")}
      footer={
        changeCount > 0 ? (
          <Button
            label={t("staffImport.apply", { count: changeCount })}
            onPress={confirmImport}
          />
        ) : (
          <Button
            variant="secondary"
            label={t("staffImport.chooseAnotherFile")}
            onPress={onPickFile}
          />
        )
      }
    >
      <PreviewList
        query={preview}
        header={
          <>
            <RowGroup>
              <Row
                title={file.name}
                icon={FileSpreadsheet}
                trailing={<ChangeLabel />}
                onPress={onPickFile}
              />
              {encoding !== undefined && (
                <EncodingRow
                  encoding={encoding}
                  sampleNames={result ? listSampleNames(result) : []}
                  onChange={setEncoding}
                />
              )}
            </RowGroup>
            {result && <PreviewSummary result={result} />}
          </>
        }
      />
    </Screen>
  );
}

function PreviewSummary({ result }: { result: StaffImportResult }): ReactNode {
  const { t } = useTranslation();
  const { errorCount, created, updated, unchanged, ignoredColumns } = result;
  return (
    <>
      <ImportCounts result={result} />
      {errorCount > 0 && (
        <Banner
          tone="danger"
          message={t("staffImport.fixErrors", { count: errorCount })}
        />
      )}
      {errorCount + created + updated === 0 && (
        <Banner
          message={t(
            unchanged > 0 ? "staffImport.nothingToChange" : "staffImport.noRows"
          )}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="neutral"
          message={t("staffImport.ignoredColumns", {
            columns: ignoredColumns.join(" · ")
          })}
        />
      )}
    </>
  );
}

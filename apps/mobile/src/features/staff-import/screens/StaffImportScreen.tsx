import type { LocalFile } from "@chancery/client";
import type { StaffImportResult } from "@chancery/shared";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, Screen } from "../../../components/ui";
import { useCurrentUser } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { usePlatform } from "../../../platform";
import { ImportCounts } from "../ImportCounts";
import { ImportInstructions } from "../ImportInstructions";
import { ImportPreview } from "../ImportPreview";

export function StaffImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { documentPicker, files, crashReporter } = usePlatform();
  const [file, setFile] = useState<LocalFile>();
  const [appliedResult, setAppliedResult] = useState<StaffImportResult>();

  useEffect(() => {
    if (!file) return;
    return () =>
      void files
        .deleteFile(file)
        .catch(error => crashReporter.reportError(error));
  }, [file, files, crashReporter]);

  async function pickFile(): Promise<void> {
    const [pickedFile] = await documentPicker.pickDocuments({
      kind: "spreadsheet"
    });
    setFile(pickedFile);
  }

  if (appliedResult) return <ImportSuccess result={appliedResult} />;
  if (file) {
    return (
      <ImportPreview
        key={file.id}
        file={file}
        onPickFile={pickFile}
        onApplied={setAppliedResult}
      />
    );
  }
  return (
    <Screen
      isScrollable
      title={t("staffImport.title")}
      footer={<Button label={t("staffImport.chooseFile")} onPress={pickFile} />}
    >
      <ImportInstructions />
    </Screen>
  );
}

function ImportSuccess({ result }: { result: StaffImportResult }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { unitId } = useCurrentUser();
  return (
    <Screen isScrollable title={t("staffImport.title")}>
      <ImportCounts result={result} />
      <EmptyState
        icon={CircleCheck}
        message={t(
          result.created > 0
            ? "staffImport.appliedWithInvitations"
            : "staffImport.applied"
        )}
        action={{
          label: t("staffImport.viewMembers"),
          onPress: () => navigation.replace("AdminUnit", { unitId })
        }}
      />
    </Screen>
  );
}

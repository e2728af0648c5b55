import { memberStateSchema } from "@chancery/shared";
import { useMutation } from "@tanstack/react-query";
import Blocks from "lucide-react-native/icons/blocks";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import ScrollText from "lucide-react-native/icons/scroll-text";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  QueryView,
  Row,
  RowGroup,
  Screen,
  Spinner
} from "../../../components/ui";
import { useApiQuery, useCurrentUser, useShareExport } from "../../../hooks";
import { useLanguage } from "../../../i18n";
import type { StackScreenProps } from "../../../navigation";
import { useUnit } from "../../directory";
import { CountTiles } from "../CountTiles";
import { SetupSteps } from "../SetupSteps";
import { UnitPagesCard } from "../UnitPagesCard";

export function AdminConsoleScreen({
  navigation
}: StackScreenProps<"AdminConsole">): ReactNode {
  const { t } = useTranslation();
  const { unitId, unitName } = useCurrentUser();
  const unit = useUnit(unitId);
  const query = useApiQuery("getMemberCounts");
  return (
    <Screen
      isScrollable
      title={t("admin.title")}
      subtitle={unitName}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {counts => (
          <>
            <RowGroup>
              <CountTiles
                tiles={memberStateSchema.options.map(state => ({
                  label: t(`admin.states.${state}`),
                  count: counts[state],
                  color: state === "locked" ? "danger" : "text",
                  onPress: () =>
                    navigation.navigate("AdminUnit", { unitId, state })
                }))}
              />
            </RowGroup>
            {unit?.parentId === null && <SetupSteps rootUnit={unit} />}
            <RowGroup title={t("admin.organization")}>
              <Row
                title={t("admin.unitsAndMembers")}
                icon={Users}
                iconColor="blue"
                onPress={() => navigation.navigate("AdminUnit", { unitId })}
              />
              <Row
                title={t("admin.addMember")}
                icon={UserPlus}
                onPress={() =>
                  navigation.navigate("AdminAddMember", { unitId })
                }
              />
              <Row
                title={t("staffImport.title")}
                icon={FileUp}
                iconColor="amber"
                onPress={() => navigation.navigate("StaffImport")}
              />
              <ExportStaffRow />
              <Row
                title={t("apps.title")}
                icon={Blocks}
                iconColor="coral"
                onPress={() => navigation.navigate("AdminApps")}
              />
              <Row
                title={t("audit.title")}
                icon={ScrollText}
                iconColor="violet"
                onPress={() => navigation.navigate("AuditLog")}
              />
            </RowGroup>
            <UnitPagesCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ExportStaffRow(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareExport = useShareExport();
  const { mutateAsync: exportStaff, isPending } = useMutation({
    mutationFn: () =>
      shareExport(
        "exportStaff",
        { query: { language } },
        `${t("staffImport.sheetName")}.xlsx`
      )
  });
  return (
    <Row
      title={t("staffImport.exportTitle")}
      icon={FileDown}
      iconColor="sky"
      isDisabled={isPending}
      trailing={isPending && <Spinner />}
      onPress={() => exportStaff()}
    />
  );
}

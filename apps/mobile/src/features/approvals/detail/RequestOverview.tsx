import type { ApprovalRequest } from "@chancery/shared";
import Square from "lucide-react-native/icons/square";
import Volume2 from "lucide-react-native/icons/volume-2";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip, DetailRow, RowGroup, Text } from "../../../components/ui";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { PersonRow } from "../../directory";
import { AttachmentList, AttachmentRow } from "../../files";
import { findRequestFile, listExtraAttachments } from "../form/form-values";
import { RequestStatusPill } from "../RequestStatusPill";
import { REQUEST_TYPE_VIEWS } from "../types";
import { useLocalizer } from "../types/request-type-view";
import { useReadAloud } from "./use-read-aloud";

export function RequestOverview({
  request
}: {
  request: ApprovalRequest;
}): ReactNode {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { isReading, toggleReading } = useReadAloud(request);
  const { t } = localizer;
  const { applicant, formData } = request;
  const view = REQUEST_TYPE_VIEWS[request.type];

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="headline">
          {view.summarizeForm(formData, localizer).headline}
        </Text>
        <View style={styles.statusLine}>
          <RequestStatusPill status={request.status} />
          <Chip
            icon={isReading ? Square : Volume2}
            label={t(
              isReading
                ? "approvals.detail.stopReading"
                : "approvals.detail.readAloud"
            )}
            onPress={toggleReading}
          />
        </View>
      </View>
      <RowGroup>
        <PersonRow
          person={applicant}
          hasChevron
          subtitle={request.applicantUnitName}
          onPress={() =>
            navigation.navigate("Person", { userId: applicant.id })
          }
        />
        {view
          .listDetails(formData, localizer)
          .map(({ label, value, fileUrl }, index) =>
            fileUrl ? (
              <AttachmentRow
                key={index}
                file={findRequestFile(request, fileUrl)}
                title={value}
                subtitle={label}
              />
            ) : (
              <DetailRow key={index} label={label} value={value} />
            )
          )}
      </RowGroup>
      <AttachmentList
        title={t("approvals.attachments")}
        files={listExtraAttachments(request)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  statusLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between"
  }
});

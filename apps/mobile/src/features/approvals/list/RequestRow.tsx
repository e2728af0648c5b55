import type { InboxEntry, InboxTab } from "@chancery/shared";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar, IconTile, Row, Text } from "../../../components/ui";
import { joinParts } from "../../../i18n";
import { useAppNavigation } from "../../../navigation";
import { spacing } from "../../../styles";
import { buildFormParams } from "../form/form-values";
import { RequestStatusPill } from "../RequestStatusPill";
import { REQUEST_TYPE_VIEWS, summarizeUnsubmittedRequest } from "../types";
import { useLocalizer } from "../types/request-type-view";

interface RequestRowProps {
  entry: InboxEntry;
  tab: InboxTab;
}

export function RequestRow({ entry, tab }: RequestRowProps): ReactNode {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  const { t, formatListTime } = localizer;
  const { type, status, applicant, waitingFor } = entry;
  const view = REQUEST_TYPE_VIEWS[type];
  const { headline, caption } =
    status === "draft"
      ? summarizeUnsubmittedRequest(entry, localizer)
      : view.summarizeForm(entry.formData, localizer);

  const isApplicantView = tab === "submitted";
  const [title, ...subtitleLines] = isApplicantView
    ? [
        headline,
        caption,
        waitingFor && t("approvals.list.waitingFor", { name: waitingFor.name })
      ]
    : [
        joinParts(applicant.name, t(`approvals.types.${type}`)),
        headline,
        caption
      ];

  function openRequest(): void {
    if (status === "draft") {
      navigation.navigate("RequestForm", buildFormParams(entry));
    } else {
      navigation.navigate("RequestDetail", { requestId: entry.id });
    }
  }

  return (
    <Row
      title={title}
      subtitle={subtitleLines.filter(Boolean).join("\n")}
      leading={
        isApplicantView ? (
          <IconTile icon={view.icon} color={view.color} />
        ) : (
          <Avatar name={applicant.name} url={applicant.avatarUrl} />
        )
      }
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="textSecondary">
            {formatListTime(entry.listedAt)}
          </Text>
          {tab !== "pending" && <RequestStatusPill status={status} />}
        </View>
      }
      onPress={openRequest}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignSelf: "flex-start", alignItems: "flex-end", gap: spacing.sm }
});

import { workLogContentSchema } from "@chancery/shared";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  ButtonRow,
  QueryView,
  Screen,
  useConfirm,
  useToast
} from "../../../components/ui";
import {
  useApiMutation,
  useApiQuery,
  useCurrentUser,
  useDraftStore,
  useMarkAsRead,
  useSession
} from "../../../hooks";
import type { StackScreenProps } from "../../../navigation";
import { getDraftKey, useQueuedLogs } from "../unsent-logs";
import { WorkLogView } from "../WorkLogView";

export function WorkLogScreen({
  navigation,
  route
}: StackScreenProps<"WorkLog">): ReactNode {
  const { workLogId } = route.params;
  const { t } = useTranslation();
  const { sendQueue } = useSession();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const draftStore = useDraftStore();
  const params = { id: workLogId };
  const query = useApiQuery("getWorkLog", { params });
  const deleteWorkLog = useApiMutation("deleteWorkLog");
  const queuedEdit = useQueuedLogs().find(log => log.workLogId === workLogId);
  const isOwn = useCurrentUser().id === query.data?.authorId;
  useMarkAsRead("markWorkLogRead", query);

  function openEditor(): void {
    const content =
      queuedEdit?.content ?? workLogContentSchema.parse(query.data);
    navigation.navigate("WorkLogEditor", { workLogId, content });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("workLogs.deleteTitle"),
      message: t("workLogs.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await deleteWorkLog.mutateAsync({ params });
    sendQueue.discardItem(workLogId);
    draftStore.deleteDraft(getDraftKey(workLogId));
    showToast(t("workLogs.deleted"));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      isScrollable
      title={t("workLogs.detailTitle")}
      onRefresh={query.refetch}
      footer={
        isOwn && (
          <ButtonRow>
            <Button
              variant="danger"
              icon={Trash}
              label={t("common.delete")}
              onPress={confirmDeletion}
            />
            <Button
              variant="secondary"
              icon={Pencil}
              label={t("common.edit")}
              onPress={openEditor}
            />
          </ButtonRow>
        )
      }
    >
      {queuedEdit && (
        <Banner
          tone={queuedEdit.item.failure ? "danger" : "info"}
          message={t("workLogs.unsentEdit")}
        />
      )}
      <QueryView query={query}>
        {workLog => <WorkLogView workLog={workLog} isOwn={isOwn} />}
      </QueryView>
    </Screen>
  );
}

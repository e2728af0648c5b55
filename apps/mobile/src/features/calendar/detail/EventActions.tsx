import type { EventDetail } from "@chancery/shared";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, useConfirm, useToast } from "../../../components/ui";
import { useApiMutation, useSession, useShareExport } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { useScopePrompt, type ChangeScope } from "../use-scope-prompt";

export function EventActions({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const promptScope = useScopePrompt();
  const shareExport = useShareExport();
  const deleteEvent = useApiMutation("deleteEvent");
  const params = { id: event.id };

  async function promptDeletionScope(): Promise<ChangeScope | null> {
    if (event.rrule !== "none") return promptScope("delete");
    const isConfirmed = await confirm({
      title: t("calendar.deleteQuestion"),
      message:
        event.attendeeIds.length > 0
          ? t("calendar.attendeesNotified")
          : undefined,
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    return isConfirmed ? "occurrence" : null;
  }

  async function confirmDeletion(): Promise<void> {
    const scope = await promptDeletionScope();
    if (!scope) return;
    const only = scope === "occurrence" ? event.occurrence.date : undefined;
    await deleteEvent.mutateAsync({ params, query: { only } });
    showToast(t("calendar.deleted"));
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Share2}
        label={t("calendar.shareFile")}
        onPress={() =>
          shareExport("exportEvent", { params }, `${t("calendar.event")}.ics`)
        }
      />
      {event.ownerId === userId && (
        <Button
          variant="danger"
          icon={Trash}
          label={t("calendar.deleteEvent")}
          onPress={confirmDeletion}
        />
      )}
    </>
  );
}

import type { MailBatchChange } from "@chancery/shared";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useConfirm, useToast, type SwipeAction } from "../../components/ui";
import { useApiMutation } from "../../hooks";

type MailActionFactories = Record<
  `create${"MarkRead" | "MarkUnread" | "Trash" | "Restore" | "Delete"}Action`,
  (mailIds: string[]) => SwipeAction
>;

/** Builds the actions of swipes, menus and headers. `onDone` runs after one has succeeded. */
export function useMailActions(onDone?: () => void): MailActionFactories {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const updateMails = useApiMutation("updateMails").mutateAsync;
  const deleteMails = useApiMutation("deleteTrashedMails").mutateAsync;

  async function setFlag(
    ids: string[],
    flag: Exclude<keyof MailBatchChange, "ids">,
    value: boolean,
    message: string
  ): Promise<void> {
    await updateMails({ body: { ids, [flag]: value } });
    showToast(message, {
      action: {
        label: t("common.undo"),
        onPress: () => updateMails({ body: { ids, [flag]: !value } })
      }
    });
    onDone?.();
  }

  async function purgeMails(ids: string[]): Promise<void> {
    const isConfirmed = await confirm({
      title: t("mail.deleteTitle", { count: ids.length }),
      message: t("mail.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await deleteMails({ body: { ids } });
    showToast(t("mail.deleted"));
    onDone?.();
  }

  return {
    createMarkReadAction: ids => ({
      label: t("mail.markRead"),
      icon: MailOpen,
      tone: "info",
      onPress: () => setFlag(ids, "read", true, t("mail.markedRead"))
    }),
    createMarkUnreadAction: ids => ({
      label: t("mail.markUnread"),
      icon: Mail,
      tone: "info",
      onPress: () => setFlag(ids, "read", false, t("mail.markedUnread"))
    }),
    createTrashAction: ids => ({
      label: t("mail.moveToTrash"),
      icon: Trash,
      tone: "danger",
      onPress: () => setFlag(ids, "isTrashed", true, t("mail.movedToTrash"))
    }),
    createRestoreAction: ids => ({
      label: t("mail.restore"),
      icon: ArchiveRestore,
      tone: "success",
      onPress: () => setFlag(ids, "isTrashed", false, t("mail.restored"))
    }),
    createDeleteAction: ids => ({
      label: t("mail.deletePermanently"),
      icon: Trash,
      tone: "danger",
      onPress: () => purgeMails(ids)
    })
  };
}

import type { ChatPerson, ConversationSummary } from "@chancery/shared";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, StatusPill, useConfirm } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { PersonRow } from "../../directory";

interface MemberRowProps {
  group: ConversationSummary;
  member: ChatPerson;
}

export function MemberRow({ group, member }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { id, name, status } = member;
  const canRemove = group.ownerId === userId && id !== userId;

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("chatScreens.details.removeTitle", { name }),
      message: t("chatScreens.details.removeMessage"),
      confirmLabel: t("common.remove"),
      isDestructive: true
    });
    if (isConfirmed) await chat.removeGroupMember(group.id, id);
  }

  return (
    <PersonRow
      person={member}
      value={
        status === "disabled" ? t("directory.statuses.disabled") : undefined
      }
      trailing={
        id === group.ownerId && (
          <StatusPill tone="success" label={t("chatScreens.details.owner")} />
        )
      }
      accessory={
        canRemove && (
          <IconButton
            icon={UserMinus}
            color="textSecondary"
            label={t("common.removeNamed", { name })}
            onPress={removeMember}
          />
        )
      }
      onPress={() => navigation.navigate("Person", { userId: id })}
    />
  );
}

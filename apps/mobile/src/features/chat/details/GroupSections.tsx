import {
  MAX_GROUP_MEMBERS,
  renameGroupInputSchema,
  type ChatPerson,
  type ConversationSummary
} from "@chancery/shared";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../../components/form";
import { IconTile, Row, RowGroup, useConfirm } from "../../../components/ui";
import { useSession } from "../../../hooks";
import { useAppNavigation } from "../../../navigation";
import { sizes } from "../../../styles";
import { useDirectoryPicker } from "../../directory";
import { MemberRow } from "./MemberRow";

const PREVIEW_MEMBER_COUNT = 6;

interface GroupProps {
  group: ConversationSummary;
}

export function RenameGroupRow({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();
  const prompt = usePrompt();
  const title = t("chatScreens.details.rename");
  return (
    <Row
      icon={Pencil}
      iconColor="violet"
      title={title}
      onPress={() =>
        prompt({
          title,
          label: t("chatScreens.details.groupName"),
          initialValue: group.name ?? "",
          schema: renameGroupInputSchema.shape.name,
          confirmLabel: t("common.save"),
          onSubmit: name => chat.renameGroup(group.id, name)
        })
      }
    />
  );
}

export function MembersCard({
  group,
  members
}: GroupProps & { members: ChatPerson[] }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();
  const navigation = useAppNavigation();
  const pickPeople = useDirectoryPicker();
  const remainingCapacity = MAX_GROUP_MEMBERS - members.length;

  async function addMembers(): Promise<void> {
    const selection = await pickPeople({
      title: t("chatScreens.details.addMembers"),
      confirmLabel: t("common.add"),
      isMultiple: true,
      maxCount: remainingCapacity,
      excludedIds: members.map(({ id }) => id)
    });
    if (selection) {
      await chat.addGroupMembers(
        group.id,
        selection.people.map(({ id }) => id)
      );
    }
  }

  return (
    <RowGroup
      title={t("chatScreens.details.members")}
      footnote={t(
        remainingCapacity > 0
          ? "chatScreens.details.historyHint"
          : "errors.group_too_large"
      )}
    >
      {remainingCapacity > 0 && (
        <Row
          leading={
            <IconTile icon={UserPlus} color="green" size={sizes.rowIcon} />
          }
          title={t("chatScreens.details.addMembers")}
          onPress={addMembers}
        />
      )}
      {members.slice(0, PREVIEW_MEMBER_COUNT).map(member => (
        <MemberRow key={member.id} group={group} member={member} />
      ))}
      {members.length > PREVIEW_MEMBER_COUNT && (
        <Row
          leading={<IconTile icon={Users} color="blue" size={sizes.rowIcon} />}
          title={t("chatScreens.details.allMembers", { count: members.length })}
          onPress={() =>
            navigation.navigate("GroupMembers", { conversationId: group.id })
          }
        />
      )}
    </RowGroup>
  );
}

export function LeaveGroupCard({ group }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const transfersOwnership = group.ownerId === userId && group.memberCount > 1;

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await confirm({
      title: t("chatScreens.details.leaveTitle"),
      message: t(
        transfersOwnership
          ? "chatScreens.details.leaveAsOwnerMessage"
          : "chatScreens.details.leaveMessage"
      ),
      confirmLabel: t("chatScreens.details.confirmLeave"),
      isDestructive: true
    });
    if (!isConfirmed) return;
    await chat.removeGroupMember(group.id, userId);
    navigation.popToTop();
  }

  return (
    <RowGroup>
      <Row
        isDestructive
        icon={LogOut}
        title={t("chatScreens.details.leave")}
        onPress={leaveGroup}
      />
    </RowGroup>
  );
}

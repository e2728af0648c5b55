import { createId } from "@chancery/client";
import {
  createLineSchema,
  MAX_GROUP_MEMBERS,
  MAX_GROUP_NAME_LENGTH,
  type User
} from "@chancery/shared";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../components/form";
import { useSession } from "../../hooks";
import { useAppNavigation } from "../../navigation";
import { useDirectoryPicker, type PersonAction } from "../directory";

function useOpenDirectChat(): (userId: string) => Promise<void> {
  const { chat } = useSession();
  const navigation = useAppNavigation();
  return async userId => {
    const conversationId = await chat.openDirectChat(userId);
    navigation.navigate("Chat", { conversationId });
  };
}

export const messagePersonAction: PersonAction = {
  labelKey: "chatScreens.messagePerson",
  icon: MessageCircle,
  useHandler() {
    const openDirectChat = useOpenDirectChat();
    return user => openDirectChat(user.id);
  }
};

/** Returns the "New chat" flow: one person opens a direct chat, and several create a group. */
export function useStartChat(): () => Promise<void> {
  const { t } = useTranslation();
  const { chat, userId } = useSession();
  const navigation = useAppNavigation();
  const pickPeople = useDirectoryPicker();
  const prompt = usePrompt();
  const openDirectChat = useOpenDirectChat();

  /** Resolves with false if the user cancels. */
  async function createGroup(people: User[]): Promise<boolean> {
    const id = createId();
    const memberIds = people.map(person => person.id);
    const submittedName = await prompt({
      title: t("chatScreens.newGroup.title"),
      message: t("chatScreens.newGroup.message", { count: people.length + 1 }),
      label: t("chatScreens.details.groupName"),
      schema: createLineSchema(MAX_GROUP_NAME_LENGTH),
      confirmLabel: t("chatScreens.newGroup.create"),
      onSubmit: name => chat.createGroup({ id, memberIds, name: name || null })
    });
    if (submittedName === null) return false;
    navigation.navigate("Chat", { conversationId: id });
    return true;
  }

  async function startChat(initialPeople: User[]): Promise<void> {
    const selection = await pickPeople({
      title: t("chatScreens.newChat"),
      confirmLabel: t("chatScreens.startChat"),
      isMultiple: true,
      maxCount: MAX_GROUP_MEMBERS - 1,
      excludedIds: [userId],
      initialSelection: { people: initialPeople }
    });
    const people = selection?.people ?? [];
    if (!people[0]) return;
    if (people.length === 1) return openDirectChat(people[0].id);
    // Cancelling returns to the picker, because a long selection is costly to repeat.
    if (!(await createGroup(people))) await startChat(people);
  }

  return () => startChat([]);
}

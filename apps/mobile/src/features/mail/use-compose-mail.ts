import type { User } from "@chancery/shared";
import Mail from "lucide-react-native/icons/mail";
import { useAppNavigation } from "../../navigation";
import { useCacheUsers, type PersonAction } from "../directory";
import { createLocalDraft, type MailContent } from "./drafts/local-draft";

/** Opens the editor. Nothing is saved until the user changes something. */
export function useComposeMail(): (content?: Partial<MailContent>) => void {
  const navigation = useAppNavigation();
  return content =>
    navigation.navigate("MailEditor", { draft: createLocalDraft(content) });
}

function useComposeMailToUser(): (user: User) => void {
  const composeMail = useComposeMail();
  const cacheUsers = useCacheUsers();
  return user => {
    cacheUsers([user]);
    composeMail({ toIds: [user.id] });
  };
}

export const mailPersonAction: PersonAction = {
  labelKey: "mail.title",
  icon: Mail,
  useHandler: useComposeMailToUser
};

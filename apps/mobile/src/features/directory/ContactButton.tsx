import type { User } from "@chancery/shared";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/ui";
import { useApiMutation, useApiQuery } from "../../hooks";

export function ContactButton({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const contacts = useApiQuery("listContacts");
  const isContact = contacts.data?.items.some(({ id }) => id === user.id);
  const mutation = useApiMutation(isContact ? "removeContact" : "addContact");

  if (!isContact && user.status === "disabled") return null;
  return (
    <Button
      variant="secondary"
      icon={isContact ? UserMinus : UserPlus}
      label={t(isContact ? "directory.removeContact" : "directory.addContact")}
      isLoading={contacts.isPending || mutation.isPending}
      onPress={() => mutation.mutate({ params: { id: user.id } })}
    />
  );
}

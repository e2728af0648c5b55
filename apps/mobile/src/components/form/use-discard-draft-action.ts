import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDraft } from "../../hooks";
import { useConfirmDiscard, type HeaderAction } from "../ui";

/** A header action that asks, deletes the draft and closes the screen. Null while there is no draft. */
export function useDiscardDraftAction(draftKey: string): HeaderAction | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { draft, deleteDraft } = useDraft(draftKey);
  if (draft === undefined) return null;
  return {
    icon: Trash,
    label: t("common.discard"),
    onPress: async () => {
      if (!(await confirmDiscard())) return;
      deleteDraft();
      navigation.goBack();
    }
  };
}

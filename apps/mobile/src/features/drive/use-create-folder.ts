import { fileNameSchema } from "@chancery/shared";
import { useTranslation } from "react-i18next";
import { usePrompt } from "../../components/form";
import { useApiMutation } from "../../hooks";

/** Returns a function that asks for a name and creates the folder. */
export function useCreateFolder(): (parentId: string) => Promise<unknown> {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const createFolder = useApiMutation("createDriveFolder");
  return parentId =>
    prompt({
      title: t("drive.actions.newFolder"),
      label: t("drive.name"),
      schema: fileNameSchema,
      confirmLabel: t("drive.actions.create"),
      onSubmit: name => createFolder.mutateAsync({ body: { name, parentId } })
    });
}

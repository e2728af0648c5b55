import {
  driveAttributeTextSchema,
  driveCategoriesInputSchema,
  MAX_DRIVE_CATEGORY_COUNT,
  type DriveItemDetails
} from "@chancery/shared";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  FieldErrorText,
  FormScreen,
  TextField,
  useFieldErrorMessage,
  useSchemaForm
} from "../../../components/form";
import { Button, Card, IconButton, Text } from "../../../components/ui";
import { useApiMutation } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { ChipListField } from "../details/ChipListField";
import { ItemFormLoader } from "../details/ItemFormLoader";
import { getItemName } from "../item-text";

function CategoriesForm({ root }: { root: DriveItemDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const replaceCategories = useApiMutation("replaceDriveCategories");
  const form = useSchemaForm({
    schema: driveCategoriesInputSchema,
    defaultValues: { categories: root.categories },
    onSubmit: async body => {
      await replaceCategories.mutateAsync({ params: { id: root.id }, body });
      navigation.goBack();
    }
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({
    control,
    name: "categories"
  });
  const listErrors = form.formState.errors.categories;
  const listError = useFieldErrorMessage(
    listErrors?.root ?? (listErrors?.message ? listErrors : undefined)
  );

  return (
    <FormScreen
      form={form}
      title={t("drive.categories.title")}
      subtitle={getItemName(t, root)}
      submitLabel={t("common.save")}
    >
      <Text variant="subhead" color="textSecondary">
        {t("drive.categories.explanation")}
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField
            control={control}
            name={`categories.${index}.name`}
            label={t("drive.categories.name")}
            accessory={
              <IconButton
                icon={Trash}
                color="danger"
                label={t("drive.categories.remove")}
                onPress={() => remove(index)}
              />
            }
          />
          <ChipListField
            control={control}
            name={`categories.${index}.values`}
            label={t("drive.categories.values")}
            placeholder={t("drive.categories.addValue")}
            entrySchema={driveAttributeTextSchema}
          />
        </Card>
      ))}
      <FieldErrorText error={listError} />
      {fields.length < MAX_DRIVE_CATEGORY_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t("drive.categories.add")}
          onPress={() => append({ name: "", values: [] })}
        />
      )}
    </FormScreen>
  );
}

export function DriveCategoriesScreen({
  route
}: StackScreenProps<"DriveCategories">): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemFormLoader
      itemId={route.params.spaceId}
      title={t("drive.categories.title")}
    >
      {root => <CategoriesForm root={root} />}
    </ItemFormLoader>
  );
}

import {
  driveItemSchema,
  driveTagSchema,
  MAX_DRIVE_TAG_COUNT,
  MAX_DRIVE_TAG_LENGTH,
  updateDriveItemInputSchema,
  type DriveItemDetails
} from "@chancery/shared";
import ListTree from "lucide-react-native/icons/list-tree";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen, useSchemaForm } from "../../../components/form";
import { Card, Row, RowGroup, useActionSheet } from "../../../components/ui";
import { useApiMutation, useApiQuery } from "../../../hooks";
import { useAppNavigation, type StackScreenProps } from "../../../navigation";
import { ChipListField } from "../details/ChipListField";
import { ItemFormLoader } from "../details/ItemFormLoader";

type Attributes = DriveItemDetails["attributes"];

const labelsSchema = updateDriveItemInputSchema
  .pick({ tags: true })
  .required()
  .extend({ attributes: driveItemSchema.shape.attributes });

interface AttributeRowsProps {
  item: DriveItemDetails;
  attributes: Attributes;
  onChange: (attributes: Attributes) => void;
}

/** The space's categories, and any attribute of the item whose category no longer exists. */
function AttributeRows({
  item,
  attributes,
  onChange
}: AttributeRowsProps): ReactNode {
  const { t } = useTranslation();
  const showActionSheet = useActionSheet();
  const selectedValues = new Map(Object.entries(attributes));
  const valuesByName = new Map(
    item.categories.map(({ name, values }) => [name, values])
  );
  for (const [name, value] of Object.entries(item.attributes)) {
    valuesByName.set(name, [
      ...new Set([...(valuesByName.get(name) ?? []), value])
    ]);
  }

  function showValues(name: string, values: string[]): void {
    const { [name]: _previousValue, ...otherAttributes } = attributes;
    showActionSheet({
      title: name,
      actions: [undefined, ...values].map(value => ({
        label: value ?? t("drive.labels.none"),
        isSelected: value === selectedValues.get(name),
        onPress: () =>
          onChange(value ? { ...attributes, [name]: value } : otherAttributes)
      }))
    });
  }

  return [...valuesByName].map(([name, values]) => (
    <Row
      key={name}
      title={name}
      value={selectedValues.get(name) ?? t("drive.labels.none")}
      onPress={() => showValues(name, values)}
    />
  ));
}

function LabelsForm({ item }: { item: DriveItemDetails }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateItem = useApiMutation("updateDriveItem");
  const knownTags = useApiQuery("getDriveFilterOptions").data?.tags;
  const form = useSchemaForm({
    schema: labelsSchema,
    defaultValues: { tags: item.tags, attributes: item.attributes },
    onSubmit: async body => {
      await updateItem.mutateAsync({ params: { id: item.id }, body });
      navigation.goBack();
    }
  });
  const { field } = useController({
    control: form.control,
    name: "attributes"
  });
  const hasAttributes =
    item.categories.length > 0 || Object.keys(item.attributes).length > 0;

  return (
    <FormScreen
      form={form}
      title={t("drive.labels.title")}
      subtitle={item.name}
      submitLabel={t("common.save")}
    >
      <Card>
        <ChipListField
          control={form.control}
          name="tags"
          label={t("drive.labels.tags")}
          placeholder={t("drive.labels.addTag")}
          hint={t("drive.labels.tagLimits", {
            maxCount: MAX_DRIVE_TAG_COUNT,
            maxLength: MAX_DRIVE_TAG_LENGTH
          })}
          entrySchema={driveTagSchema}
          suggestions={knownTags}
        />
      </Card>
      {(hasAttributes || item.isSpaceManager) && (
        <RowGroup title={t("drive.labels.attributes")}>
          <AttributeRows
            item={item}
            attributes={field.value}
            onChange={field.onChange}
          />
          {item.isSpaceManager && (
            <Row
              icon={ListTree}
              title={t("drive.categories.edit")}
              onPress={() =>
                navigation.navigate("DriveCategories", {
                  spaceId: item.spaceId
                })
              }
            />
          )}
        </RowGroup>
      )}
    </FormScreen>
  );
}

export function DriveLabelsScreen({
  route
}: StackScreenProps<"DriveLabels">): ReactNode {
  const { t } = useTranslation();
  return (
    <ItemFormLoader
      itemId={route.params.itemId}
      title={t("drive.labels.title")}
    >
      {item => <LabelsForm item={item} />}
    </ItemFormLoader>
  );
}

import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useDirectoryPicker } from "../picker/use-directory-picker";
import { useUnitTree } from "../unit-tree";
import { SelectionInput } from "./SelectionInput";
import { useIdField, type DirectoryFieldProps } from "./use-id-field";

/** The value is a unit id or null, or an array of ids with `isMultiple`. */
export function UnitField<Values extends FieldValues, Output>({
  control,
  name,
  pickerOptions,
  ...inputProps
}: DirectoryFieldProps<Values, Output>): ReactNode {
  const field = useIdField({ control, name }, inputProps.isMultiple);
  const tree = useUnitTree().data;
  const openPicker = useDirectoryPicker();

  async function pickUnits(): Promise<void> {
    const selection = await openPicker({
      ...pickerOptions,
      kind: "units",
      title: inputProps.label,
      isMultiple: inputProps.isMultiple,
      minCount: 0,
      initialSelection: {
        units: field.ids.flatMap(id => tree?.findUnit(id) ?? [])
      }
    });
    if (selection) field.onChange(selection.units.map(({ id }) => id));
  }

  return (
    <SelectionInput
      {...inputProps}
      {...field}
      findName={id => tree?.findUnit(id)?.name}
      onOpenPicker={pickUnits}
    />
  );
}

import type { User } from "@chancery/shared";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useDirectoryPicker } from "../picker/use-directory-picker";
import { useCacheUsers, useUsers } from "../use-users";
import { SelectionInput } from "./SelectionInput";
import { useIdField, type DirectoryFieldProps } from "./use-id-field";

/** The value is a user id or null, or an array of ids with `isMultiple`. */
export function PeopleField<Values extends FieldValues, Output>({
  control,
  name,
  pickerOptions,
  ...inputProps
}: DirectoryFieldProps<Values, Output>): ReactNode {
  const { label, isMultiple } = inputProps;
  const field = useIdField({ control, name }, isMultiple);
  const openPicker = useDirectoryPicker();
  const cacheUsers = useCacheUsers();
  const usersById = useUsers(field.ids);

  function setIds(ids: string[], pickedUsers: User[] = []): void {
    cacheUsers([...usersById.values(), ...pickedUsers]);
    field.onChange(ids);
  }

  async function pickPeople(): Promise<void> {
    const selection = await openPicker({
      ...pickerOptions,
      title: label,
      isMultiple,
      minCount: 0,
      initialSelection: {
        people: field.ids.flatMap(id => usersById.get(id) ?? [])
      }
    });
    if (!selection) return;
    // The picker could not show these, so the user did not deselect them.
    const unloadedIds = isMultiple
      ? field.ids.filter(id => !usersById.has(id))
      : [];
    setIds(
      [...new Set([...unloadedIds, ...selection.people.map(({ id }) => id)])],
      selection.people
    );
  }

  return (
    <SelectionInput
      {...inputProps}
      {...field}
      findName={id => usersById.get(id)?.name}
      onChange={setIds}
      onOpenPicker={pickPeople}
    />
  );
}

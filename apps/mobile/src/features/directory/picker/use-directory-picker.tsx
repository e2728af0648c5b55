import { useCallback } from "react";
import { useOverlay } from "../../../components/ui";
import { DirectoryPicker } from "./DirectoryPicker";
import type {
  DirectoryPickerOptions,
  DirectorySelection
} from "./picker-options";

/** Returns a function that opens the people-and-unit picker. It resolves with null if the user closes the picker. */
export function useDirectoryPicker(): (
  options: DirectoryPickerOptions
) => Promise<DirectorySelection | null> {
  const openOverlay = useOverlay();
  return useCallback(
    options =>
      openOverlay<DirectorySelection>(close => (
        <DirectoryPicker options={options} onConfirm={close} />
      )),
    [openOverlay]
  );
}

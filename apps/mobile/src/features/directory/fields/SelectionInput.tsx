import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  FieldFrame,
  PickerButton,
  type FieldFrameProps
} from "../../../components/form";
import {
  Chip,
  ChipGroup,
  IconButton,
  type PressHandler
} from "../../../components/ui";

const MAX_CHIP_COUNT = 8;

export interface SelectionInputOptions {
  /** The value is then an array of ids, instead of one id or null. */
  isMultiple?: boolean;
  /** Lets the user set a single value to null. */
  isClearable?: boolean;
  placeholder?: string;
}

interface SelectionInputProps
  extends SelectionInputOptions, Omit<FieldFrameProps, "children"> {
  ids: string[];
  /** Returns undefined while the name is not loaded. */
  findName: (id: string) => string | undefined;
  onChange: (ids: string[]) => void;
  onOpenPicker: PressHandler;
}

/** The chosen people or units of a form field. */
export function SelectionInput({
  ids,
  findName,
  onChange,
  onOpenPicker,
  isMultiple,
  isClearable,
  placeholder,
  ...frameProps
}: SelectionInputProps): ReactNode {
  const { t } = useTranslation();
  const getName = (id: string): string => findName(id) ?? "…";
  const hiddenCount = ids.length - MAX_CHIP_COUNT;
  return (
    <FieldFrame {...frameProps}>
      {isMultiple && ids.length > 0 ? (
        <ChipGroup>
          {ids.slice(0, MAX_CHIP_COUNT).map(id => (
            <Chip
              key={id}
              label={getName(id)}
              onRemove={() => onChange(ids.filter(otherId => otherId !== id))}
            />
          ))}
          {hiddenCount > 0 && (
            <Chip
              label={t("common.moreCount", { count: hiddenCount })}
              onPress={onOpenPicker}
            />
          )}
          <IconButton
            icon={Plus}
            color="accent"
            label={`${frameProps.label}: ${t("common.add")}`}
            onPress={onOpenPicker}
          />
        </ChipGroup>
      ) : (
        <PickerButton
          label={frameProps.label}
          valueText={ids[0] && getName(ids[0])}
          placeholder={placeholder}
          icon={isMultiple ? Plus : undefined}
          isInvalid={frameProps.error !== undefined}
          onPress={onOpenPicker}
          onClear={isClearable ? () => onChange([]) : undefined}
        />
      )}
    </FieldFrame>
  );
}

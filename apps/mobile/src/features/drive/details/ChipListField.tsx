import { mapIssueToFieldError } from "@chancery/shared";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import {
  FieldFrame,
  useField,
  type FieldProps
} from "../../../components/form";
import { Chip, ChipGroup, IconButton, Input } from "../../../components/ui";
import { translateFieldError } from "../../../i18n";

const MAX_SUGGESTION_COUNT = 8;

interface ChipListFieldProps<
  Values extends FieldValues,
  Output
> extends FieldProps<Values, Output> {
  placeholder: string;
  /** The rule for one entry. */
  entrySchema: z.ZodType<string, string>;
  suggestions?: string[];
}

/** A list of short texts. Text that is still being typed is the list's last entry, so submitting the form keeps it. */
export function ChipListField<Values extends FieldValues, Output>({
  label,
  hint,
  placeholder,
  entrySchema,
  suggestions = [],
  ...binding
}: ChipListFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const field = useField<string[], Values, Output>(binding);
  const [text, setText] = useState("");
  const entries = field.value ?? [];
  const hasText = text.trim() !== "";
  const chips = hasText ? entries.slice(0, -1) : entries;
  const parsedText = entrySchema.safeParse(text, {
    error: mapIssueToFieldError
  });
  const textError = hasText ? parsedText.error?.issues[0]?.message : undefined;

  function updateEntries(newChips: string[], newText: string): void {
    setText(newText);
    field.onChange(newText.trim() ? [...newChips, newText] : newChips);
  }

  function addChip(entry: string | undefined): void {
    if (entry) updateEntries([...new Set([...chips, entry])], "");
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={textError ? translateFieldError(t, textError) : field.error}
    >
      {chips.length > 0 && (
        <ChipGroup>
          {chips.map(chip => (
            <Chip
              key={chip}
              label={chip}
              onRemove={() =>
                updateEntries(
                  chips.filter(other => other !== chip),
                  text
                )
              }
            />
          ))}
        </ChipGroup>
      )}
      <Input
        ref={field.inputRef}
        label={label}
        placeholder={placeholder}
        value={text}
        isInvalid={Boolean(textError ?? field.error)}
        autoCapitalize="none"
        submitBehavior="submit"
        onChangeText={newText => updateEntries(chips, newText)}
        onSubmitEditing={() => addChip(parsedText.data)}
        accessory={
          <IconButton
            icon={Plus}
            color="accent"
            label={placeholder}
            isDisabled={!parsedText.success}
            onPress={() => addChip(parsedText.data)}
          />
        }
      />
      <SuggestionChips
        suggestions={suggestions.filter(entry => !chips.includes(entry))}
        text={text}
        onSelect={addChip}
      />
    </FieldFrame>
  );
}

interface SuggestionChipsProps {
  suggestions: string[];
  text: string;
  onSelect: (entry: string) => void;
}

function SuggestionChips({
  suggestions,
  text,
  onSelect
}: SuggestionChipsProps): ReactNode {
  const matches = suggestions
    .filter(entry => entry.toLowerCase().includes(text.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;
  return (
    <ChipGroup>
      {matches.map(entry => (
        <Chip
          key={entry}
          icon={Plus}
          label={entry}
          onPress={() => onSelect(entry)}
        />
      ))}
    </ChipGroup>
  );
}

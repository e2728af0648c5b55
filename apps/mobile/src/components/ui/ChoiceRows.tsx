import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createStyles, radius, sizes } from "../../styles";
import { Icon } from "./Icon";
import { Row, type RowProps } from "./Row";
import type { PressHandler } from "./toast-context";

type BaseRowProps = Omit<RowProps, "onPress" | "role">;

interface SelectionMarkProps {
  shape: "checkbox" | "radio";
  isChecked: boolean;
}

/** Only the drawing. The enclosing control carries the role and the state. */
export function SelectionMark({
  shape,
  isChecked
}: SelectionMarkProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[shape], isChecked && styles.checked]}>
      {isChecked && (
        <Icon icon={Check} size={14} color="onAccent" strokeWidth={3.5} />
      )}
    </View>
  );
}

function ChoiceRow({
  shape,
  isChecked,
  leading,
  ...rowProps
}: RowProps & SelectionMarkProps): ReactNode {
  return (
    <Row
      role={shape}
      aria-checked={isChecked}
      hasChevron={false}
      leading={
        <>
          <SelectionMark shape={shape} isChecked={isChecked} />
          {leading}
        </>
      }
      {...rowProps}
    />
  );
}

interface CheckboxRowProps extends BaseRowProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => unknown;
}

export function CheckboxRow({
  onChange,
  ...props
}: CheckboxRowProps): ReactNode {
  return (
    <ChoiceRow
      shape="checkbox"
      onPress={() => onChange(!props.isChecked)}
      {...props}
    />
  );
}

interface RadioRowProps extends BaseRowProps {
  isChecked: boolean;
  onSelect: PressHandler;
}

export function RadioRow({ onSelect, ...props }: RadioRowProps): ReactNode {
  return <ChoiceRow shape="radio" onPress={onSelect} {...props} />;
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.controlOff
  },
  checkbox: { borderRadius: 7 },
  radio: { borderRadius: radius.full },
  checked: {
    borderColor: colors.accentFill,
    backgroundColor: colors.accentFill
  }
}));

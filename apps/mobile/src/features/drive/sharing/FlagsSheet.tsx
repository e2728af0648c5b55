import {
  createDriveFlags,
  DRIVE_FLAGS,
  type DriveFlag,
  type DriveFlags
} from "@chancery/shared";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  ButtonRow,
  CheckboxRow,
  SheetPanel,
  type LabeledAction
} from "../../../components/ui";
import { spacing } from "../../../styles";

export interface GrantSheetProps {
  title: string;
  initialFlags: DriveFlags;
  /** Only these can be changed. */
  heldFlags: DriveFlags;
  onSave: (flags: DriveFlags) => Promise<void>;
  removeAction?: LabeledAction;
}

/** Every other flag depends on view. */
function setFlag(
  flags: DriveFlags,
  flag: DriveFlag,
  isEnabled: boolean
): DriveFlags {
  if (flag === "view" && !isEnabled) return createDriveFlags([]);
  return { ...flags, view: true, [flag]: isEnabled };
}

export function FlagsSheet({
  title,
  initialFlags,
  heldFlags,
  onSave,
  removeAction
}: GrantSheetProps): ReactNode {
  const { t } = useTranslation();
  const [flags, setFlags] = useState(initialFlags);
  return (
    <SheetPanel title={title}>
      {DRIVE_FLAGS.map(flag => (
        <CheckboxRow
          key={flag}
          title={t(`drive.flags.${flag}.name`)}
          subtitle={t(`drive.flags.${flag}.description`)}
          isChecked={flags[flag]}
          isDisabled={!heldFlags[flag]}
          onChange={isChecked => setFlags(setFlag(flags, flag, isChecked))}
        />
      ))}
      <View style={styles.buttons}>
        <ButtonRow>
          {removeAction && <Button variant="danger" {...removeAction} />}
          <Button
            label={t(flags.view ? "common.save" : "drive.sharing.block")}
            onPress={() => onSave(flags)}
          />
        </ButtonRow>
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: spacing.gutter, paddingTop: spacing.lg }
});

import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { createStyles } from "../../../styles";
import { Motion } from "../Motion";
import { useOverlayEntry } from "./overlay-store";

export interface ModalFrameProps {
  /** The accessible name. */
  label: string;
  /** Keeps an accidental tap from discarding typed text. */
  isScrimDisabled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What sheets and dialogs share: the dialog role, a scrim that dismisses, and the space above the keyboard. */
export function ModalFrame({
  label,
  isScrimDisabled,
  contentStyle,
  children
}: ModalFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isClosing, onDismiss } = useOverlayEntry();
  return (
    <View role="dialog" aria-modal aria-label={label} style={styles.fill}>
      <Motion
        animation={isClosing ? "fadeOut" : "fadeIn"}
        style={styles.scrim}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.fill, contentStyle]}>
          <Pressable
            role="button"
            aria-label={t("common.dismiss")}
            disabled={isScrimDisabled}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim }
}));

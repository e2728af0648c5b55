import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { createStyles, radius, spacing } from "../../../styles";
import { Motion } from "../Motion";
import { Text } from "../Text";
import { ModalFrame, type ModalFrameProps } from "./ModalFrame";
import { useOverlayEntry } from "./overlay-store";

interface DialogPanelProps extends Pick<ModalFrameProps, "isScrimDisabled"> {
  title: string;
  message?: string;
  children: ReactNode;
}

export function DialogPanel({
  title,
  message,
  isScrimDisabled,
  children
}: DialogPanelProps): ReactNode {
  const styles = useStyles();
  const { isClosing } = useOverlayEntry();
  return (
    <ModalFrame
      label={title}
      isScrimDisabled={isScrimDisabled}
      contentStyle={styles.frame}
    >
      <Motion
        animation={isClosing ? "fadeOut" : "slideIn"}
        style={styles.dialog}
      >
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            <Text role="heading" variant="sectionTitle">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </Motion>
    </ModalFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xl
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    maxHeight: "85%",
    borderRadius: radius.xl,
    backgroundColor: colors.surface
  },
  content: { gap: spacing.lg, padding: 20 },
  texts: { gap: spacing.sm }
}));

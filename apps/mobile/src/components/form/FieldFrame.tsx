import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useScreenReaderAlert } from "../../hooks";
import { spacing } from "../../styles";
import { Text } from "../ui";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A field's label above its input, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children
}: FieldFrameProps): ReactNode {
  return (
    <View style={styles.frame}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldErrorText error={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldErrorText({
  error
}: Pick<FieldFrameProps, "error">): ReactNode {
  useScreenReaderAlert(error);
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" color="danger">
      {error}
    </Text>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs + spacing.xxs } });

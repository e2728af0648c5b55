import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Spinner, Text } from "../../components/ui";
import { spacing } from "../../styles";

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.container}>
      <Spinner />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xxl
  }
});

import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useTheme } from "../../styles";
import { useHandlerRunner, type PressHandler } from "./toast-context";

/** The `refreshControl` of a scroll view. It spins only for the user's own pull, never for a background refetch. */
export function useRefreshControl(
  onRefresh: PressHandler | undefined
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const runHandler = useHandlerRunner();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void runHandler(onRefresh).then(() => setIsRefreshing(false));
      }}
    />
  );
}

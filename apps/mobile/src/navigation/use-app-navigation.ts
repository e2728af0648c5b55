import { useNavigation } from "@react-navigation/native";
import type { AppNavigation } from "./types";

/** Outside a screen, as in a session component, the stack's own methods (`push`, `replace`, `popTo`) are absent. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

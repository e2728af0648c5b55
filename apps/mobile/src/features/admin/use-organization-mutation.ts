import type { RouteName } from "@chancery/shared";
import { useApiMutation, type ApiMutation } from "../../hooks";

/** A change to units or members, which the directory shows too. */
export function useOrganizationMutation<Name extends RouteName>(
  name: Name
): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: ["directory"] });
}

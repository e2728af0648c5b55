import {
  routes,
  type ApiError,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  type Topic
} from "@chancery/shared";
import {
  useMutation,
  useQueryClient,
  type UseMutationResult
} from "@tanstack/react-query";
import { useCallback } from "react";
import { useToast } from "../components/ui/toast-context";
import { invalidateTopic } from "../session/query-client";
import { useApiCall } from "./use-api-call";

type MutationInput<Name extends RouteName> =
  keyof RouteInput<Name> extends never ? void : RouteInput<Name>;

export type ApiMutation<Name extends RouteName> = UseMutationResult<
  RouteResponse<Name>,
  ApiError,
  MutationInput<Name>
>;

interface ApiMutationOptions<Name extends RouteName> {
  /** Topics to invalidate besides the route's own. */
  invalidates?: Topic[];
  onSuccess?: (
    response: RouteResponse<Name>,
    input: MutationInput<Name>
  ) => void;
}

export function useInvalidateTopic(): (topic: Topic) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    topic => invalidateTopic(queryClient, topic),
    [queryClient]
  );
}

/**
 * A write that needs a connection. `mutate` shows its error in a toast. `mutateAsync` rejects
 * instead, and the form or the kit's press handler that awaits it shows the error.
 */
export function useApiMutation<Name extends RouteName>(
  name: Name,
  { invalidates = [], onSuccess }: ApiMutationOptions<Name> = {}
): ApiMutation<Name> {
  const callApi = useApiCall();
  const invalidate = useInvalidateTopic();
  const { showError } = useToast();
  const mutation: ApiMutation<Name> = useMutation({
    mutationFn: input => callApi(name, input as RouteInput<Name>),
    onSuccess,
    // A refusal often means that the screen is stale, and a lost response may hide a committed write.
    onSettled: () => {
      for (const topic of [routes[name].topic, ...invalidates]) {
        void invalidate(topic);
      }
    }
  });
  const { mutateAsync } = mutation;
  const mutate = useCallback<ApiMutation<Name>["mutate"]>(
    (...parameters) => void mutateAsync(...parameters).catch(showError),
    [mutateAsync, showError]
  );
  return { ...mutation, mutate };
}

import { createContext, useCallback } from "react";
import { useRequiredContext } from "../../hooks/use-required-context";

/** May be async. The kit shows whatever it throws or rejects with. */
export type PressHandler = () => unknown;

export interface LabeledAction {
  label: string;
  onPress: PressHandler;
}

export interface ToastOptions {
  /** Defaults to "success". */
  tone?: "success" | "info" | "danger";
  /** Such as Undo. */
  action?: LabeledAction;
}

export interface ToastApi {
  /** Replaces the visible toast. */
  showToast: (message: string, options?: ToastOptions) => void;
  /** Explains any thrown value. It ignores a cancellation, links a denied permission to the settings, and reports a bug. */
  showError: (error: unknown) => void;
}

export const ToastContext = createContext<ToastApi | null>(null);

export function useToast(): ToastApi {
  return useRequiredContext(ToastContext, "ToastProvider");
}

/** Returns a function that runs `handler` and shows its error. The returned promise never rejects. */
export function useHandlerRunner(): (handler: PressHandler) => Promise<void> {
  const { showError } = useToast();
  return useCallback(
    async handler => {
      try {
        await handler();
      } catch (error) {
        showError(error);
      }
    },
    [showError]
  );
}

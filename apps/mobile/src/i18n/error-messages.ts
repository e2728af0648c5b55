import type { SendFailure } from "@chancery/client";
import { ApiError, parseFieldError, type ErrorDetails } from "@chancery/shared";
import type { TFunction } from "i18next";
import { DeviceError } from "../platform";

/** `fieldError` is an error code, optionally followed by `:<limit>`. */
export function translateFieldError(
  t: TFunction,
  fieldError: string,
  params?: ErrorDetails["params"]
): string {
  const { code, limit } = parseFieldError(fieldError);
  return t(`errors.${code}`, { limit, ...params });
}

export function translateFailure(
  t: TFunction,
  { code, params }: SendFailure
): string {
  return t(`errors.${code}`, { ...params });
}

/** The message to show the user for any thrown value. */
export function translateError(t: TFunction, error: unknown): string {
  if (error instanceof ApiError) {
    return translateFailure(t, { code: error.code, ...error.details });
  }
  if (!(error instanceof DeviceError)) return t("common.unexpectedError");
  return error.reason === "denied"
    ? t("common.permissionDenied", {
        ability: t(`common.abilities.${error.ability}`)
      })
    : t(`common.abilityUnavailable.${error.ability}`);
}

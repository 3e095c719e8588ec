import { Refusal } from "@lobbycall/domain/refusal";
import type { TFunction } from "i18next";

import { errors } from "../i18n/en/errors";

type Code = Exclude<keyof typeof errors, "atMost" | "waitMinutes" | "waitHours">;

/** Words a failure, or the code of one, in the user's language. A raw message never reaches a screen. */
export function errorText(t: TFunction, error: unknown): string {
  if (error instanceof Refusal && error.retryAfterSeconds) {
    const minutes = Math.ceil(error.retryAfterSeconds / 60);
    return t(minutes > 90 ? "errors.waitHours" : "errors.waitMinutes", {
      minutes,
      hours: Math.ceil(minutes / 60),
    });
  }
  const code = error instanceof Object && "code" in error ? error.code : error;
  return t(`errors.${typeof code === "string" && Object.hasOwn(errors, code) ? (code as Code) : "internal"}`);
}

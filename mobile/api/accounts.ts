import type { AppleSessionInput, ProfileInput } from "@lobbycall/domain/inputs/user";
import type { ShareScope } from "@lobbycall/domain/schemas/location";
import {
  calendarLinkSchema,
  calendarStateSchema,
  type Locale,
  meSchema,
  serverInfoSchema,
  sessionSchema,
} from "@lobbycall/domain/schemas/user";

import type { Http } from "./http";

/** For requests that are answered only once the mail server has taken a mail. */
export const MAIL_TIMEOUT_MS = 40_000;

export type EmailCode = { email: string; code: string; inviteCode?: string };

export const serverApi = (http: Http) => ({
  info: () => http.json(serverInfoSchema, { url: "/server" }),
});

export const authApi = (http: Http) => ({
  requestCode: (data: { email: string; locale?: Locale }) =>
    http.empty({ method: "POST", url: "/auth/email/code", data, timeout: MAIL_TIMEOUT_MS }),
  signInWithCode: (data: EmailCode) =>
    http.json(sessionSchema, { method: "POST", url: "/auth/email/session", data }),
  signInWithApple: (data: AppleSessionInput) =>
    http.json(sessionSchema, { method: "POST", url: "/auth/apple/session", data }),
  signOut: (params?: ShareScope) => http.empty({ method: "DELETE", url: "/auth/session", params }),
  signOutOthers: () => http.empty({ method: "DELETE", url: "/auth/sessions" }),
});

export const meApi = (http: Http) => ({
  read: () => http.json(meSchema, { url: "/me" }),
  update: (data: ProfileInput) => http.json(meSchema, { method: "PATCH", url: "/me", data }),
  delete: () => http.empty({ method: "DELETE", url: "/me" }),
  readCalendarLink: () => http.json(calendarStateSchema, { url: "/me/calendar" }),
  makeCalendarLink: () => http.json(calendarLinkSchema, { method: "POST", url: "/me/calendar", data: {} }),
  endCalendarLink: () => http.empty({ method: "DELETE", url: "/me/calendar" }),
});

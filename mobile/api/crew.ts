import type { InviteInput, MemberDetails } from "@lobbycall/domain/inputs/member";
import {
  locationShareSchema,
  myShareSchema,
  type Position,
  type ShareInput,
  type ShareScope,
} from "@lobbycall/domain/schemas/location";
import {
  departuresSchema,
  formerMembersSchema,
  inviteSchema,
  joinedSchema,
  memberSchema,
  type Role,
} from "@lobbycall/domain/schemas/member";
import * as z from "zod";

import { MAIL_TIMEOUT_MS } from "./accounts";
import type { Http } from "./http";
import { path } from "./path";

const inviteList = z.object({ invites: z.array(inviteSchema) }).transform(({ invites }) => invites);
const newCode = z.object({ inviteCode: z.string() }).transform(({ inviteCode }) => inviteCode);
const formerList = formerMembersSchema.transform(({ formerMembers }) => formerMembers);
const departureList = departuresSchema.transform(({ departures }) => departures);
const oneMember = z.object({ member: memberSchema }).transform(({ member }) => member);
const shareList = z
  .object({ locations: z.array(locationShareSchema) })
  .transform(({ locations }) => locations);
const myShare = myShareSchema.transform(({ location }) => location);

export const invitesApi = (http: Http) => ({
  list: (tourId: string) => http.json(inviteList, { url: path`/tours/${tourId}/invites` }),
  create: (tourId: string, data: InviteInput) =>
    http.json(newCode, {
      method: "POST",
      url: path`/tours/${tourId}/invites`,
      data,
      timeout: MAIL_TIMEOUT_MS,
    }),
  revoke: (tourId: string, id: string) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/invites/${id}` }),
  accept: (inviteCode: string) =>
    http.json(joinedSchema, { method: "POST", url: "/invites/accept", data: { inviteCode } }),
});

export const membersApi = (http: Http) => ({
  setRole: (tourId: string, userId: string, role: Role) =>
    http.json(oneMember, { method: "PATCH", url: path`/tours/${tourId}/members/${userId}`, data: { role } }),
  setDetails: (tourId: string, userId: string, data: Partial<MemberDetails>) =>
    http.json(oneMember, { method: "PATCH", url: path`/tours/${tourId}/members/${userId}`, data }),
  remove: (tourId: string, userId: string, params: { revokeLinks?: boolean } = {}) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/members/${userId}`, params }),
  listFormer: (tourId: string) => http.json(formerList, { url: path`/tours/${tourId}/former-members` }),
  listDepartures: () => http.json(departureList, { url: "/me/departures" }),
});

export const locationsApi = (http: Http) => ({
  list: (tourId: string) => http.json(shareList, { url: path`/tours/${tourId}/locations` }),
  readMine: () => http.json(myShare, { url: "/me/location" }),
  start: (tourId: string, data: ShareInput) =>
    http.empty({ method: "PUT", url: path`/tours/${tourId}/location`, data }),
  move: (tourId: string, data: Position) =>
    http.empty({ method: "PATCH", url: path`/tours/${tourId}/location`, data }),
  stop: (tourId: string, params?: ShareScope) =>
    http.empty({ method: "DELETE", url: path`/tours/${tourId}/location`, params }),
});

import { idInput } from "@lobbycall/domain/inputs/fields";
import { acceptInviteInput, inviteInput, memberChangeInput } from "@lobbycall/domain/inputs/member";
import {
  departuresSchema,
  formerMembersSchema,
  inviteSchema,
  joinedSchema,
  memberSchema,
} from "@lobbycall/domain/schemas/member";
import * as z from "zod";

import { createInvite, listInvites, revokeInvite } from "./invites";
import { acceptInvite } from "./join";
import { changeMember, listDepartures, listFormerMembers, removeOrLeave } from "./members";
import { noContent, type Routes } from "../../platform/http/routes";
import { requireAccess } from "../../tour/access";
import { recordParams, tourParams } from "../../tour/params";
import { writeTour } from "../../tour/writing/writeTour";

const memberParams = tourParams.extend({ userId: idInput });

export const crewRoutes: Routes = async (app, ctx) => {
  app.post(
    "/tours/:tourId/invites",
    {
      schema: {
        summary: "Invite by e-mail, or make a link code",
        params: tourParams,
        body: inviteInput,
        response: { 201: z.object({ inviteCode: z.string() }) },
      },
    },
    async ({ caller, params, body }, reply) =>
      reply.code(201).send({ inviteCode: await createInvite(ctx, caller, params.tourId, body) }),
  );

  app.get(
    "/tours/:tourId/invites",
    {
      schema: {
        summary: "List the open invites that I could have made",
        params: tourParams,
        response: { 200: z.object({ invites: z.array(inviteSchema) }) },
      },
    },
    async ({ caller, params }) => {
      const access = await requireAccess(ctx.db, caller.userId, params.tourId);
      return { invites: await listInvites(ctx.db, access, ctx.now()) };
    },
  );

  app.delete(
    "/tours/:tourId/invites/:id",
    { schema: { summary: "Revoke an invite", params: recordParams, response: { 204: noContent } } },
    async ({ caller, params }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => revokeInvite(write, params.id));
      return reply.code(204).send();
    },
  );

  app.post(
    "/invites/accept",
    {
      schema: {
        summary: "Join a tour",
        body: acceptInviteInput,
        response: { 200: joinedSchema },
      },
    },
    ({ caller, body }) => acceptInvite(ctx, caller, body.inviteCode),
  );

  app.get(
    "/me/departures",
    {
      schema: {
        summary: "List the tours that I left or was removed from",
        response: { 200: departuresSchema },
      },
    },
    async ({ caller }) => ({ departures: await listDepartures(ctx.db, caller.userId) }),
  );

  app.get(
    "/tours/:tourId/former-members",
    {
      schema: {
        summary: "List the names of those who have left the tour",
        params: tourParams,
        response: { 200: formerMembersSchema },
      },
    },
    async ({ caller, params }) => ({
      formerMembers: await listFormerMembers(
        ctx.db,
        await requireAccess(ctx.db, caller.userId, params.tourId),
      ),
    }),
  );

  app.patch(
    "/tours/:tourId/members/:userId",
    {
      schema: {
        summary: "Change a member's role, job, phone or ticket name; the role `owner` hands the tour over",
        params: memberParams,
        body: memberChangeInput,
        response: { 200: z.object({ member: memberSchema }) },
      },
    },
    async ({ caller, params: { tourId, userId }, body }) => ({
      member: await writeTour(ctx, caller, tourId, (write) =>
        changeMember(write, ctx.settings, userId, body),
      ),
    }),
  );

  app.delete(
    "/tours/:tourId/members/:userId",
    {
      schema: {
        summary: "Remove a member, or leave",
        params: memberParams,
        querystring: z.object({ revokeLinks: z.stringbool().optional() }),
        response: { 204: noContent },
      },
    },
    async ({ caller, params, query }, reply) => {
      await writeTour(ctx, caller, params.tourId, (write) => removeOrLeave(write, params.userId, query));
      return reply.code(204).send();
    },
  );
};

import { calendarLinkSchema, calendarStateSchema } from "@lobbycall/domain/schemas/user";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { totalSizeOf } from "@lobbycall/domain/tours/size";
import { eq } from "drizzle-orm";
import { Readable } from "node:stream";
import * as z from "zod";

import { calendarText } from "./calendarText";
import { findOwner, listAppointments, makeLink } from "./links";
import { type Allowance, spend } from "../../identity/allowances";
import { calendarLinks } from "../../identity/tables";
import { buildInTurn, holdUntilSent } from "../../platform/http/inFlight";
import { noContent, type Routes } from "../../platform/http/routes";

/** The limits on an account count only requests that have a session. */
const READS_PER_LINK: Allowance = { name: "calendar-reads", times: 120, perMs: 10 * MINUTE };

const pathOf = (token: string) => `/calendars/${token}/lobbycall.ics`;

export const calendarRoutes: Routes = async (app, ctx) => {
  const { db, settings, now } = ctx;

  app.get(
    "/me/calendar",
    {
      schema: {
        summary: "When my calendar link was made, if I have one",
        response: { 200: calendarStateSchema },
      },
    },
    async ({ caller }) => {
      const [link] = await db.select().from(calendarLinks).where(eq(calendarLinks.userId, caller.userId));
      return { createdAt: link?.createdAt ?? null };
    },
  );

  app.post(
    "/me/calendar",
    {
      schema: {
        summary: "Make my calendar link, in place of any earlier one",
        response: { 200: calendarLinkSchema },
      },
    },
    async ({ caller }) => ({ url: settings.publicUrl + app.prefix + pathOf(await makeLink(ctx, caller)) }),
  );

  app.delete(
    "/me/calendar",
    { schema: { summary: "End my calendar link", response: { 204: noContent } } },
    async ({ caller }, reply) => {
      await db.delete(calendarLinks).where(eq(calendarLinks.userId, caller.userId));
      return reply.code(204).send();
    },
  );

  app.get(
    pathOf(":token"),
    {
      config: { access: "public" },
      schema: { summary: "A person's events as iCalendar", params: z.object({ token: z.string() }) },
    },
    async ({ params }, reply) => {
      const { id, locale } = await findOwner(db, params.token);
      await spend(db, READS_PER_LINK, params.token, now());
      const appointments = await buildInTurn(id, async () => {
        const found = await db.snapshot((snapshot) => listAppointments(snapshot, id));
        holdUntilSent(reply.raw, id, [{ bytes: totalSizeOf(found.map(({ event }) => event)) }]);
        return found;
      });
      return reply
        .type("text/calendar; charset=utf-8")
        .send(Readable.from(calendarText(appointments, locale), { objectMode: false }));
    },
  );
};

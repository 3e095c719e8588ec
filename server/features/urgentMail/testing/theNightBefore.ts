import { MINUTE } from "@lobbycall/domain/time/dates";

import { ok } from "../../../testing/client";
import { planTour } from "../../../testing/tours";
import { urgentMailJob } from "../urgentMailJob";

/** 23:10 in Seoul, on the night before an 08:00 pickup. */
export async function theNightBefore(server, role = "member") {
  server.clock.set("2027-03-04T23:10+09:00");
  const t = await planTour(server);
  const pickup = await t.addEvent({ locationName: "Hotel lobby" });
  const joon = await t.join(role, "Joon");
  const firstMail = server.mails.length;

  async function mailsAfter(minutes, person = joon) {
    server.clock.advance(minutes * MINUTE);
    await server.runJobs(urgentMailJob);
    return server.mails.slice(firstMail).filter(({ to }) => to === person.email);
  }
  const change = (set) => ok(t.edit(t.owner, pickup.id, set));
  return { ...t, pickup, joon, mailsAfter, change };
}

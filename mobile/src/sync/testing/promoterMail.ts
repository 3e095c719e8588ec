import { urgentMailJob } from "../../../../server/features/urgentMail/urgentMailJob";
import { ok } from "../../../../server/testing/client";
import { toggled } from "../../utils/toggled";

const textsIn = (value: unknown): string[] => JSON.stringify(value).match(/text \d+/g) ?? [];

/** Sends the mail that is due. For each that goes to a promoter, gives the texts in it that are of no event of theirs. */
export async function mailPromoters(server, tour, people): Promise<string[][]> {
  const first = server.mails.length;
  // A phone's edit that is under way may take an event from a promoter, or rename the tour, just after their mail has left.
  const { events: before, tour: asItWas } = await tour.read();
  await server.runJobs(urgentMailJob);
  const leaks = [];
  for (const mail of server.mails.slice(first)) {
    const person = people.find(({ email }) => email === mail.to);
    const read = await tour.read(person);
    if (read.tour.role !== "promoter") continue;
    const events = [
      ...read.events,
      ...before.filter(({ connectedUserIds }) => connectedUserIds.includes(person.id)),
    ];
    const histories = events.map(({ id }) => ok(tour.owner.get(`${tour.path}/changes?eventId=${id}`)));
    const theirs = textsIn([read, asItWas.name, events, await Promise.all(histories)]);
    leaks.push(textsIn(mail).filter((text) => !theirs.includes(text)));
  }
  return leaks;
}

/** The owner connects a promoter to an event, or takes them off it. */
export async function toggleConnection({ oneOf }, tour): Promise<void> {
  const { events, members } = await tour.read();
  const promoter = oneOf(members.filter(({ role }) => role === "promoter"));
  const event = oneOf(events);
  if (promoter && event)
    await tour.edit(tour.owner, event.id, {
      connectedUserIds: toggled(event.connectedUserIds, promoter.userId),
    });
}

import { maySeeEvent } from "@lobbycall/domain/access/visibility";
import { withPresentPeople } from "@lobbycall/domain/edits/connections";
import { editEvent } from "@lobbycall/domain/edits/editEvent";
import { LIMITS } from "@lobbycall/domain/limits";

import { countEvents, stampedEvent } from "./queries";
import { removeEvents, storeEvents } from "./store";
import { noticeIfUrgent } from "../changes/urgentNotices";
import { flightKeyOf, withKnownStatus } from "../flights/reports";
import { stampedLeg } from "../legs/queries";
import { listPeople } from "../members/queries";
import type { Editing } from "../writing/edits";

export const eventEditing: Editing<"events"> = {
  find: stampedEvent,

  isSeenByPromoter: ({ viewer }, event) => maySeeEvent(viewer, event),

  async count({ tx, tour, entryCount }) {
    // Adding an event writes an entry, so a tour with few entries needs no counting.
    if (entryCount < LIMITS.eventsPerTour) return entryCount;
    const [events] = await countEvents(tx, { tourId: tour.id });
    return events?.count ?? 0;
  },

  async apply(write, id, current, sent) {
    const { tx, author } = write;
    const tourId = write.tour.id;
    const before = current?.record ?? null;
    const [leg] = sent.set.legId ? await stampedLeg(tx, { tourId, id: sent.set.legId }) : [];
    const people = sent.set.connectedUserIds ? await listPeople(tx, { tourId }) : [];
    const edit = withPresentPeople(sent, people, before?.connectedUserIds ?? []);
    const when = { arrivedAt: write.now, changedAt: write.cursor };
    const decision = editEvent({
      id,
      tourId,
      current,
      edit,
      author,
      legTimezone: leg?.record.timezone,
      ...when,
    });
    if (!decision.changed) return decision;

    const { record, stamps, entries } = decision;
    const isSameFlight = before && flightKeyOf(before) === flightKeyOf(record);
    const after = isSameFlight ? record : await withKnownStatus(tx, record);
    await storeEvents(write, [{ before, after, stamps }]);
    write.log(entries);
    await noticeIfUrgent(write, { before, after, entries });
    return { ...decision, record: after };
  },

  remove: (write, event) => removeEvents(write, [event]),
};

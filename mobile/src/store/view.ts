import { ACCOUNT, type Sources, type View } from "./state";
import { asItStands, shownNotices } from "../sync/conflictNotices";
import { isEdit, isLaidOver, itemsThatAre } from "../sync/outboxItems";
import { overlaid } from "../sync/overlay";
import { keepIfEqual, keepIfSame } from "../sync/records";

export const EMPTY_VIEW: View = {
  tours: [],
  toursKnown: false,
  copies: {},
  queue: [],
  refused: [],
  conflicts: [],
  needsUpdate: false,
};

/** What screens show of these sources, sharing all that it can with what they show now. */
export function viewOf(sources: Sources, userId: string, shown: View): View {
  const { listed, confirmed, outbox, unreadableAnswers } = sources;
  const pending = outbox.filter(isLaidOver);
  const copies = Object.fromEntries(
    Object.entries(confirmed).map(([id, copy]) => {
      const items = pending.filter(({ tourId }) => tourId === id);
      return [id, overlaid(copy, items, userId, shown.copies[id])];
    }),
  );
  const notices = shownNotices(outbox).map((notice, index) =>
    keepIfEqual(shown.conflicts[index], asItStands(notice, copies[notice.tourId])),
  );
  return {
    tours: keepIfSame(
      shown.tours,
      (listed ?? []).map((tour) => copies[tour.id]?.tour ?? tour),
    ),
    toursKnown: listed !== null,
    copies: keepIfSame(shown.copies, copies),
    queue: keepIfSame(shown.queue, itemsThatAre("waiting", outbox).filter(isEdit)),
    refused: keepIfSame(shown.refused, itemsThatAre("refused", outbox).filter(isEdit)),
    conflicts: keepIfSame(shown.conflicts, notices),
    needsUpdate: unreadableAnswers.some(
      (about) => about === ACCOUNT || listed?.some(({ id }) => id === about),
    ),
  };
}

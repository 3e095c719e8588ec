import { mayNow } from "@lobbycall/domain/access/permissions";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { shelfOf } from "@lobbycall/domain/documents/shelf";
import { inLegOrder, legFor } from "@lobbycall/domain/editor/plan";
import { prepareForSearch, whichAreFound } from "@lobbycall/domain/planning/findEvents";
import { rowsByDay, rowsByLeg } from "@lobbycall/domain/planning/planRows";
import { toDoOf } from "@lobbycall/domain/planning/toDo";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useCallback, useMemo, useState } from "react";

import type { EditorTarget } from "./useEditorPane";
import { useMe } from "../account/useMe";
import { useNow } from "../app/useNow";
import { usePrepared } from "../ui/usePrepared";

type Filter = { view: "days" | "toDo"; search: string; partyId: string | null; showsLater: boolean };

const WHOLE_PLAN: Filter = { view: "days", search: "", partyId: null, showsLater: false };

/** Until a leg is tapped, the open one is the editor's, today's or, after "Add a city", the first that is new. */
function useOpenLeg({ legs, events }: TourCopy, today: string, editing?: EditorTarget) {
  const [choice, setChoice] = useState<{ legId?: string | null; known?: string[] }>(() => ({
    legId:
      events.find(({ id }) => id === editing?.eventId)?.legId ??
      editing?.legId ??
      (editing?.date && legFor(editing.date, legs)?.id),
  }));
  const unchosen =
    inLegOrder(legs).find(({ id }) => choice.known?.includes(id) === false) ?? legFor(today, legs);
  return {
    openId: choice.legId === undefined ? unchosen?.id : choice.legId,
    openLeg: useCallback((legId: string | null) => setChoice({ legId }), []),
    awaitNewLeg: () => setChoice({ known: legs.map(({ id }) => id) }),
  };
}

export type Plan = ReturnType<typeof usePlanRows>;

/** What the plan lists: its legs, what a search finds, or what is to do. A chosen party narrows each of them. */
export function usePlanRows(copy: TourCopy, today: string, editing?: EditorTarget) {
  const now = useNow();
  const { user } = useMe();
  const shelf = useMemo(() => shelfOf(itineraryOf(copy, user.id), copy.documents), [copy, user.id]);
  const { itinerary } = shelf;
  const mayPlan = mayNow(copy.tour, "plan");
  const { openId, ...legChoice } = useOpenLeg(copy, today, editing);
  const [filter, setFilter] = useState(WHOLE_PLAN);
  const canSearch = usePrepared(filter.search ? copy.events : null, prepareForSearch);
  const search = canSearch ? filter.search.trim() : "";
  const party = copy.parties.find(({ id }) => id === filter.partyId);
  const toDo = useMemo(() => (mayPlan ? toDoOf(shelf, today, now) : null), [mayPlan, shelf, today, now]);
  const shownToDo = filter.view === "toDo" ? toDo : null;
  const { showsLater } = filter;

  const { rows, laterCount } = useMemo(() => {
    const isFound = whichAreFound(itinerary, search, party);
    if (shownToDo) {
      const coming = shownToDo.coming.filter(({ event }) => isFound(event));
      const later = shownToDo.later.filter(({ event }) => isFound(event));
      return showsLater
        ? { rows: rowsByDay([...coming, ...later]), laterCount: 0 }
        : { rows: rowsByDay(coming), laterCount: later.length };
    }
    const events = itinerary.events.filter(isFound);
    return {
      rows: search
        ? rowsByDay(events.map((event) => ({ event })))
        : rowsByLeg({ legs: itinerary.legs, events }, openId, mayPlan),
      laterCount: 0,
    };
  }, [itinerary, search, party, shownToDo, showsLater, openId, mayPlan]);

  return {
    ...legChoice,
    itinerary,
    mayPlan,
    rows,
    filter,
    party,
    toDo,
    laterCount,
    lists: shownToDo ? ("toDo" as const) : search ? ("found" as const) : ("legs" as const),
    isNarrowed: search !== "" || party !== undefined,
    changeFilter: (changes: Partial<Filter>) => setFilter((others) => ({ ...others, ...changes })),
  };
}

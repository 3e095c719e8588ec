import { pinText } from "@lobbycall/domain/editor/pastedPin";
import { addressLine } from "@lobbycall/domain/handoff/place";
import type { EventFields } from "@lobbycall/domain/inputs/event";
import { backOn } from "@lobbycall/domain/offers/backOn";
import { extraNights } from "@lobbycall/domain/offers/extraNights";
import { eventsInLegZone, eventsWithLeg } from "@lobbycall/domain/offers/legEvents";
import { remediesOf } from "@lobbycall/domain/offers/missedJourneys";
import { type PlaceFix, placeFixes } from "@lobbycall/domain/offers/placeFixes";
import type { PlannedSave, Proposal } from "@lobbycall/domain/offers/plannedSave";
import { restOfDay } from "@lobbycall/domain/offers/restOfDay";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone, endZone } from "@lobbycall/domain/time/eventTimes";

import { dayAndTime, joined, momentText, type Wording, zoneAt } from "./eventText";
import { fieldLabel } from "./fieldText";
import { moveText } from "./moveText";

/** A proposal in words: its event's time, after the one that it replaces if it moves. */
export type OfferRow = Proposal & { title: string; before?: string; after: string; note?: string };

/** One question of the sheet that follows Save. Its ticked rows become part of that same save. */
export type Offer = { question: string; text?: string; rows: OfferRow[] };

function movingRows(proposals: Proposal[], { t, format }: Wording): OfferRow[] {
  return proposals.map((proposal) => {
    const { event, set } = proposal;
    const moved = { ...event, ...set };
    const end = moveText(format, event, moved, "endLocal");
    if (!set.date) return { ...proposal, ...end, title: t("offers.endOf", { title: event.title }) };
    const checkOut =
      event.type === "hotel_checkin" && moved.endLocal && moved.endLocal !== event.endLocal
        ? t("offers.checkOut", {
            when: endsOnDateAlone(moved) ? format.day(dateOf(moved.endLocal)) : end.after,
          })
        : undefined;
    const note = joined([set.cancelled === false && t("changes.reinstated"), checkOut]) || undefined;
    return { ...proposal, ...moveText(format, event, moved), title: event.title, note };
  });
}

function stayingRows(proposals: Proposal[], { format }: Wording): OfferRow[] {
  return proposals.map((proposal) => {
    const { title, date, startLocal, timezone } = proposal.event;
    return {
      ...proposal,
      title,
      after: startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date),
    };
  });
}

function offerBackOn(save: PlannedSave, wording: Wording): Offer[] {
  const rows = stayingRows(backOn(save), wording);
  return [{ question: wording.t("offers.backOn", { count: rows.length }), rows }];
}

function offerRestOfDay(save: PlannedSave, wording: Wording, now: number): Offer[] {
  const { t, format } = wording;
  const rest = restOfDay(save, now);
  if (!rest) return [];
  const { shift, end, later, earlier } = rest;
  const leadUp = (proposals: Proposal[]) => ({
    question: t("offers.leadUp"),
    rows: movingRows(proposals, wording),
  });
  if (later.length === 0) return [leadUp([...earlier, ...end])];
  const question = t(shift < 0 ? "offers.laterSooner" : "offers.later", { length: format.duration(shift) });
  return [{ question, rows: movingRows([...end, ...later], wording) }, leadUp(earlier)];
}

function offerExtraNights(save: PlannedSave, { t, format }: Wording): Offer[] {
  const rows = extraNights(save).map((proposal) => {
    const { event, set } = proposal;
    const before = format.day(dateOf(event.endLocal ?? event.date));
    const title = t("today.row.checkOut", { title: event.locationName ?? event.title });
    return {
      ...proposal,
      title,
      before,
      after: set.endLocal ? momentText(format, set.endLocal, "") : before,
    };
  });
  return [{ question: t("offers.extraNights"), rows }];
}

function offerLegEvents(save: PlannedSave, wording: Wording): Offer[] {
  const { t } = wording;
  const move = eventsWithLeg(save);
  if (!move) return [];
  const length = t("common.days", { count: Math.abs(move.days) });
  const question = t(move.days < 0 ? "offers.legSooner" : "offers.legLater", { length });
  return [{ question, text: t("offers.legText"), rows: movingRows(move.proposals, wording) }];
}

function offerLegZone(save: PlannedSave, wording: Wording): Offer[] {
  const { t, format } = wording;
  const zonesOf = (event: EventFields) =>
    [...new Set([event.timezone, endZone(event)])]
      .map((zone) => zoneAt(event.startLocal ?? `${event.date}T12:00`, zone))
      .join("–");
  const rows = eventsInLegZone(save).map((proposal) => {
    const { event, set } = proposal;
    const note = event.startLocal ? momentText(format, event.startLocal, "") : format.day(event.date);
    return {
      ...proposal,
      title: event.title,
      before: zonesOf(event),
      after: zonesOf({ ...event, ...set }),
      note,
    };
  });
  return [{ question: t("offers.legZone"), text: t("offers.legZoneText"), rows }];
}

function offerMissedJourneys(save: PlannedSave, wording: Wording): Offer[] {
  return [{ question: wording.t("offers.missed"), rows: movingRows(remediesOf(save), wording) }];
}

/** "Address: 121 Harbour Road", for each part of the place that changed. */
function fixLines({ was, is }: PlaceFix, { t }: Wording): string[] {
  const partsOf = ({ name, address, localAddress, pin }: PlaceFix["is"]) =>
    Object.entries({ locationName: name, address, localAddress, pin: pin && pinText(pin) });
  const old = new Map(partsOf(was));
  return partsOf(is)
    .filter(([field, text]) => text !== old.get(field))
    .map(
      ([field, text]) =>
        `${fieldLabel(t, field)}: ${text === null ? t("offers.removed") : addressLine(text)}`,
    );
}

function offerPlaceFixes(save: PlannedSave, wording: Wording, now: number): Offer[] {
  const { t } = wording;
  const { fixes, proposals } = placeFixes(save, now);
  const rows = stayingRows(proposals, wording);
  const text = [...new Set(fixes.flatMap((fix) => fixLines(fix, wording)))].join("\n");
  return [{ question: t("offers.samePlace", { count: rows.length }), text, rows }];
}

/** All that a save can be followed by. They share one sheet, in this order, so that declining is always one tap. */
const OFFERS = [
  offerBackOn,
  offerRestOfDay,
  offerExtraNights,
  offerLegEvents,
  offerLegZone,
  offerMissedJourneys,
  offerPlaceFixes,
];

export const keyOfRow = ({ id, set }: Proposal) => `${id} ${Object.keys(set).join()}`;

/** Where two offers would change the same fields of an event, the first does. */
export function offersFor(save: PlannedSave, wording: Wording, now: number): Offer[] {
  const taken = new Set<string>();
  return OFFERS.flatMap((offer) => offer(save, wording, now)).flatMap((offer) => {
    const rows = offer.rows.filter((row) => !taken.has(keyOfRow(row)));
    for (const row of rows) taken.add(keyOfRow(row));
    return rows.length > 0 ? { ...offer, rows } : [];
  });
}

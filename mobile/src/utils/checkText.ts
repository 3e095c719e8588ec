import { END_FIELDS } from "@lobbycall/domain/handoff/place";
import { zonePlaceName } from "@lobbycall/domain/places/zonePlaceName";
import type { Check } from "@lobbycall/domain/review/checks";
import type { Comparison } from "@lobbycall/domain/review/compare";
import type { Doubt } from "@lobbycall/domain/schemas/doubt";
import { columnLabel } from "@lobbycall/domain/sheets/labels";
import { endZone } from "@lobbycall/domain/time/eventTimes";

import { countryName } from "./cityText";
import { errorText } from "./errorText";
import { joined, timeText, type Wording, zoneAt } from "./eventText";
import { fieldLabel, fieldValue, type ValueWording } from "./fieldText";

/** Names the people, parties and legs that the tour will have. */
export function wordingOf(wording: Wording, comparison: Comparison): ValueWording {
  return {
    ...wording,
    copy: { ...comparison, legs: comparison.legs.map((leg) => ({ tourId: "", ...leg.after })) },
  };
}

/** What a check is about, the value that would be saved, and why that is in doubt. */
export function checkText(wording: Wording, check: Check, comparison: Comparison) {
  const { t, format } = wording;
  const [{ before, after, row }] = check.about;
  const withZone = (place: string, zone: string) => `${place} (${zoneAt(`${after.date}T12:00`, zone)})`;
  const ofTour = wordingOf(wording, comparison);

  function valueOf({ field }: Doubt): string {
    if (field === "date") return format.fullDate(after.date);
    if (field === "endTimezone")
      return withZone(zonePlaceName(endZone(after), format.locale), endZone(after));
    if (field === "city") {
      const city = row.startCity ?? comparison.legs.find((leg) => leg.after.id === after.legId)?.after.city;
      return withZone(city ?? "", after.timezone);
    }
    const value = after[field];
    if (value && (field === "startLocal" || field === "endLocal"))
      return timeText(value, field === "endLocal" ? endZone(after) : after.timezone, after.date);
    return fieldValue(ofTour, field, value);
  }

  switch (check.kind) {
    case "doubt":
      return {
        label: fieldLabel(t, check.doubt.field),
        value: valueOf(check.doubt),
        why: t(`imports.review.reasons.${check.doubt.reason}`),
      };
    case "leg": {
      const { city, countryCode, timezone } = check.leg;
      const reason = row.doubts.find(({ field }) => field === "city")?.reason ?? "other";
      const place = joined([city, countryName(countryCode ?? "", format.locale)], ", ");
      return {
        label: t("fields.city"),
        value: city ? withZone(place, timezone) : t("imports.review.cityNeeded"),
        why: city ? t(`imports.review.reasons.${reason}`) : t("imports.review.check.noCity"),
      };
    }
    case "outside": {
      const { city, startDate, endDate } = check.leg;
      return {
        label: t("fields.date"),
        value: format.fullDate(after.date),
        why: t("imports.review.check.outside", { city, dates: format.range(startDate, endDate, after.date) }),
      };
    }
    case "name":
      return { label: t("fields.partyIds"), value: check.name, why: t("imports.review.check.unknownName") };
    case "absentee":
      return {
        label: columnLabel("without")[format.locale],
        value: check.name,
        why: t("imports.review.check.unknownAbsentee"),
      };
    case "revert": {
      const { field } = check;
      return {
        label: fieldLabel(t, field),
        value: fieldValue(ofTour, field, before?.[field] ?? null, after.type),
        why: t("imports.review.check.revert", { value: fieldValue(ofTour, field, after[field], after.type) }),
      };
    }
    case "deleted": {
      const count = check.about.length;
      return {
        label: t("fields.event"),
        value: count === 1 ? after.title : t("imports.review.events", { count }),
        why: t("imports.review.check.deleted", { count }),
      };
    }
    case "oldAddress": {
      const { name, address, localAddress } = END_FIELDS[check.end];
      return {
        label: fieldLabel(t, address),
        value: after[address] ?? after[localAddress] ?? t("fields.pin"),
        why: t("imports.review.check.oldAddress", { before: before?.[name], after: after[name] }),
      };
    }
    case "problem":
      return { label: t("fields.event"), value: after.title, why: errorText(t, check.code) };
  }
}

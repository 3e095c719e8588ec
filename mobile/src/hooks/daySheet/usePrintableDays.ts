import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { DaySheetChoice } from "@lobbycall/domain/day/sheet";
import { daysBetween, shiftDate } from "@lobbycall/domain/time/dates";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { answerPrintCommand } from "../../device/print";
import { type PrintableDays, printableDays } from "../../utils/daySheet/printable";
import { useAppStore } from "../app/useAppStore";
import { useFormat } from "../app/useFormat";

export type DaysChoice = DaySheetChoice & { first: string; last: string };

/** Makes the day sheets when asked. While the screen is in front, they are also what the browser's Print prints. */
export function usePrintableDays(
  itinerary: Itinerary,
  { first, last, whose, isForVenue, ticked }: DaysChoice,
): () => PrintableDays {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useAppStore();

  const makePrintable = useCallback(() => {
    const dates = Array.from({ length: daysBetween(first, last) + 1 }, (_, days) => shiftDate(first, days));
    const asOf = store.getState().updatedAt[itinerary.tour.id] ?? store.now();
    return printableDays({ t, format }, itinerary, { dates, whose, isForVenue, ticked, asOf });
  }, [t, format, store, itinerary, first, last, whose, isForVenue, ticked]);

  useFocusEffect(useCallback(() => answerPrintCommand(makePrintable), [makePrintable]));
  return makePrintable;
}

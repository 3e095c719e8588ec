import { TOUR_FIELDS } from "@lobbycall/domain/edits/editTour";
import { pick } from "@lobbycall/domain/edits/merge";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useLayoutEffect, useRef } from "react";

import { useTourForm } from "../../components/tourEditor/TourFieldsGroup";
import { useActions } from "../app/useActions";
import { useTask } from "../ui/useTask";

/** A tour's name and zone: they follow the tour until the person edits them, and are saved without leaving. */
export function useTourDetails(tour: Tour) {
  const actions = useActions();
  const seen = useRef(pick(tour, TOUR_FIELDS));
  const form = useTourForm(pick(tour, TOUR_FIELDS));
  const { isDirty, getValues, reset } = form;
  const { name, defaultTimezone } = tour;

  useLayoutEffect(() => {
    const isSeen = (fields: typeof seen.current) =>
      TOUR_FIELDS.every((key) => fields[key] === seen.current[key]);
    if (isDirty || !isSeen(getValues()) || isSeen({ name, defaultTimezone })) return;
    seen.current = { name, defaultTimezone };
    reset(seen.current);
  }, [defaultTimezone, getValues, isDirty, name, reset]);

  const save = useTask(() =>
    form.handleSubmit(async (after) => {
      await actions.save(tour.id, [{ kind: "tour", before: seen.current, after }]);
      seen.current = after;
      reset(after);
    })(),
  );
  return { form, save };
}

import { isWithinLeg, legsAround } from "@lobbycall/domain/editor/plan";
import { type EventType, eventTypeSchema } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { moveToLeg } from "./LegChoice";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

type Props = { form: EventFormState };

/** All six are in sight, since a show would otherwise hide past the edge of a phone. */
export function TypePills({ form }: Props): ReactElement {
  const { t } = useTranslation();

  function choose(type: EventType) {
    form.change({ type });
    // On the day of a move the morning is in one leg, but the night is spent in the next.
    const { next } = legsAround(form.values.legId, form.tour.legs);
    if (form.isNew && type === "hotel_checkin" && next && isWithinLeg(form.values.date, next))
      moveToLeg(form, next);
  }

  return (
    <Row wrap gap={6} role="radiogroup" aria-label={t("fields.type")}>
      {eventTypeSchema.options.map((type) => (
        <Pill
          key={type}
          icon={EVENT_LOOKS[type].icon}
          label={t(`common.types.${type}`)}
          selected={type === form.values.type}
          onPress={() => choose(type)}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1, minWidth: "31.8%", paddingHorizontal: 4 } });

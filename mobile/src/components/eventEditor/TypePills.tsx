import { chooseType } from "@lobbycall/domain/editor/zoneActions";
import { eventTypeSchema } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

type Props = { form: EventFormState };

/** All six are in sight, since a show would otherwise hide past the edge of a phone. */
export function TypePills({ form }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap={6} role="radiogroup" aria-label={t("fields.type")}>
      {eventTypeSchema.options.map((type) => (
        <Pill
          key={type}
          icon={EVENT_LOOKS[type].icon}
          label={t(`common.types.${type}`)}
          selected={type === form.values.type}
          onPress={() => form.act(chooseType(type))}
          style={styles.pill}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ pill: { flexGrow: 1, minWidth: "31.8%", paddingHorizontal: 4 } });

import { chooseType } from "@lobbycall/domain/editor/zoneActions";
import { eventTypeSchema } from "@lobbycall/domain/schemas/event";
import { type KeyboardEvent, memo, type ReactElement, useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, type View } from "react-native";

import { isWebPage } from "../../device/build";
import type { EventFormState } from "../../hooks/eventEditor/useEventForm";
import { useIsWide } from "../../hooks/ui/useIsWide";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";

const TYPES = eventTypeSchema.options;
/** Up and Down scroll, and must not change the type of an event that has just opened. */
const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

type Props = Pick<EventFormState, "control" | "act" | "drawRestLater">;

/**
 * All six are in sight, since a show would otherwise hide past the edge of a phone.
 * For a keyboard they are one stop, where the arrows choose. At a desk the form starts here.
 */
export const TypePills = memo(function TypePills({ control, act, drawRestLater }: Props): ReactElement {
  const { t } = useTranslation();
  const chosen = useRef<View>(null);
  const takesFocus = useRef(useIsWide() && isWebPage);
  const chosenType = useWatch({ control, name: "type", exact: true });
  const index = TYPES.findIndex((type) => type === chosenType);
  useEffect(() => {
    if (takesFocus.current) chosen.current?.focus();
  }, [index]);

  function onKeyDown(event: KeyboardEvent) {
    const step = ARROW_STEPS[event.key];
    const type = step && TYPES.at((index + step) % TYPES.length);
    if (!type || event.altKey || event.metaKey) return;
    event.preventDefault();
    takesFocus.current = true;
    act(chooseType(type));
  }

  return (
    <Row
      wrap
      gap={6}
      role="radiogroup"
      aria-label={t("fields.type")}
      {...(isWebPage && ({ onKeyDown } as object))}
    >
      {TYPES.map((type, place) => (
        <Pill
          key={type}
          ref={place === index ? chosen : undefined}
          tabIndex={isWebPage && place !== Math.max(index, 0) ? -1 : 0}
          icon={EVENT_LOOKS[type].icon}
          label={t(`common.types.${type}`)}
          selected={place === index}
          onPress={() => drawRestLater(() => act(chooseType(type)))}
          style={styles.pill}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ pill: { flexGrow: 1, minWidth: "31.8%", paddingHorizontal: 4 } });

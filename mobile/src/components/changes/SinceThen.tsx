import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import type { SaveProps } from "../../hooks/changes/useSaveText";
import { sinceThenText } from "../../utils/standingText";
import { Text } from "../ui/Text";

/** Someone who reads a whole night's cards at dawn must not act on one that a later change has outdated. */
export function SinceThen({ item, copy }: SaveProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const event = itineraryOf(copy, useMe().user.id).byId.get(item.head.eventId ?? "");
  const text = sinceThenText(item, event, { t, format, copy });
  return text === null ? null : (
    <Text font="label" color="changed">
      {text}
    </Text>
  );
}

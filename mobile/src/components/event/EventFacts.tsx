import { isOver } from "@lobbycall/domain/day/over";
import { notePieces } from "@lobbycall/domain/handoff/noteLinks";
import type { Flag, TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone, endZone } from "@lobbycall/domain/time/eventTimes";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Doubted, isDoubted } from "./Doubted";
import { openLink } from "../../device/links";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useToast } from "../../hooks/ui/useFeedback";
import { dayAndTime } from "../../utils/eventText";
import { namesOf } from "../../utils/fieldText";
import { partiesText, shownTravellers } from "../../utils/partyText";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; copy: TourCopy };
type Fact = { label: string; value: ReactNode; flags: Flag[] };

function LinkedNotes({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  const say = useToast();
  const follow = async (link: string) =>
    (await openLink(link)) || say(t("event.linkFailed"), { failed: true });
  return notePieces(notes).map(({ text, link }, index) =>
    link ? (
      <Text
        key={index}
        role="link"
        font="value"
        color="primary"
        style={styles.link}
        onPress={() => follow(link)}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

export function EventFacts({ event, copy }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { endLocal, connectedUserIds, notes } = event;

  const promoters = connectedUserIds.filter(
    (id) => copy.members.find(({ userId }) => userId === id)?.role === "promoter",
  );
  const travellers = shownTravellers(event, copy.members, isOver(event, copy.legs, now));
  const names = (ids: string[]) => namesOf({ t, format, copy }, ids);
  const end: Fact = {
    label: t(`event.ends.${event.type}`),
    value:
      endLocal &&
      (endsOnDateAlone(event) ? format.day(dateOf(endLocal)) : dayAndTime(format, endLocal, endZone(event))),
    flags: ["endLocal", "endTimezone"],
  };
  const facts: Fact[] = [
    ...(event.type === "journey_flight" ? [] : [end]),
    { label: t("fields.flightNumber"), value: event.flightNumber, flags: ["flightNumber"] },
    { label: t("fields.carrier"), value: event.carrier, flags: ["carrier"] },
    { label: t("fields.partyIds"), value: partiesText({ t, format }, copy, event), flags: [] },
    { label: t("event.travellers"), value: names(travellers) || t("common.everyone"), flags: [] },
    { label: t("event.promoters"), value: names(promoters), flags: [] },
    { label: t("fields.notes"), value: notes && <LinkedNotes notes={notes} />, flags: ["notes"] },
  ];

  return (
    <Group>
      {facts
        .filter(({ value, flags }) => value || isDoubted(event, flags))
        .map(({ label, value, flags }) => (
          <Row key={label} wrap gap={2} align="baseline" style={styles.fact}>
            <Text font="sub" style={styles.label}>
              {label}
            </Text>
            <Doubted event={event} flags={flags} style={styles.value}>
              <Text font="value" selectable>
                {value}
              </Text>
            </Doubted>
          </Row>
        ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  fact: { columnGap: 10, paddingVertical: 12, paddingHorizontal: 14 },
  label: { minWidth: 80 },
  value: { flexGrow: 1, flexBasis: 160 },
  link: { textDecorationLine: "underline" },
});

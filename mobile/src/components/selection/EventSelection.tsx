import { dayOf, eventsPlannedFor } from "@lobbycall/domain/day/day";
import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import { compareEvents } from "@lobbycall/domain/day/order";
import { citiesOf } from "@lobbycall/domain/day/tourDates";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";

import { SelectableEvent } from "./SelectableEvent";
import { SelectionActions } from "./SelectionActions";
import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { useWithoutActionToast } from "../../hooks/ui/useFeedback";
import { idOf } from "../../sync/records";
import { sizes } from "../../theme";
import { joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { NavHeader } from "../ui/Header";
import { Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

/** The events of a day, of a leg or, with neither, of the whole tour. */
type Props = { copy: TourCopy; date?: string; legId?: string };

export const EventSelection = memo(function EventSelection({ copy, date, legId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  useWithoutActionToast();
  const itinerary = itineraryOf(copy, useMe().user.id);
  const events = useMemo(
    () =>
      date
        ? eventsPlannedFor(dayOf(itinerary, date))
        : copy.events.filter((event) => !legId || event.legId === legId).sort(compareEvents),
    [copy.events, itinerary, date, legId],
  );
  const dayAt = (index: number) => events[index] && (date ?? events[index].date);
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const select = useCallback(
    (some: TourEvent[], isSelected: boolean) =>
      setTicks((others) => ({ ...others, ...Object.fromEntries(some.map(({ id }) => [id, isSelected])) })),
    [],
  );
  const isSelected = ({ id }: TourEvent) => ticks[id] === true;
  const selected = events.filter(isSelected);
  const fromFirstSelected = selected.length > 0 ? events.slice(events.findIndex(isSelected)) : [];

  function dayHeading(day: string): ReactElement {
    const ofDay = events.filter((event) => event.date === day);
    return (
      <Row spread wrap gap={0} style={styles.bar}>
        <Text font="label" color="body" heading={2}>
          {joined([format.day(day), citiesOf(itinerary, day).join(" → ")])}
        </Text>
        {!date && (
          <Button
            kind="link"
            size="small"
            label={t("selection.wholeDay")}
            aria-label={`${t("selection.wholeDay")}, ${format.day(day)}`}
            onPress={() => select(ofDay, !ofDay.every(isSelected))}
          />
        )}
      </Row>
    );
  }

  const isAll = selected.length === events.length;
  const header = (
    <>
      <NavHeader title={t("selection.title")} leave="close" />
      {events.length > 0 && (
        <Row spread wrap gap={0} style={styles.bar}>
          <Text font="h3" aria-live="polite">
            {t("selection.count", { count: selected.length })}
          </Text>
          <Row wrap gap={0}>
            {fromFirstSelected.length > selected.length && (
              <Button
                kind="link"
                size="small"
                label={t("selection.following")}
                onPress={() => select(fromFirstSelected, true)}
              />
            )}
            <Button
              kind="link"
              size="small"
              label={t(isAll ? "selection.none" : "selection.all")}
              onPress={() => select(events, !isAll)}
            />
          </Row>
        </Row>
      )}
    </>
  );
  return (
    <Screen
      fixed
      header={header}
      footer={<SelectionActions copy={copy} events={selected} firstDate={date ?? selected[0]?.date ?? ""} />}
    >
      <FlatList
        data={events}
        keyExtractor={idOf}
        contentContainerStyle={styles.list}
        renderItem={({ item: event, index }) => {
          const day = date ?? event.date;
          const isFirst = dayAt(index - 1) !== day;
          const place = { day, isFirst, isLast: dayAt(index + 1) !== day };
          return (
            <>
              {isFirst && dayHeading(day)}
              <SelectableEvent
                {...place}
                event={event}
                itinerary={itinerary}
                isSelected={isSelected(event)}
                onSelect={select}
              />
            </>
          );
        }}
        ListEmptyComponent={
          <EmptyState picture="calendar" {...t("selection.empty", { returnObjects: true })} />
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 30, alignContent: "center", paddingLeft: 20, paddingRight: sizes.margin - 6 },
  list: { flexGrow: 1 },
});

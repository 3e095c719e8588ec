import { itineraryOf } from "@lobbycall/domain/day/itinerary";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Warnings } from "./Warnings";
import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import type { OffersState } from "../../hooks/offers/useOffers";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { joined } from "../../utils/eventText";
import { keyOfRow, type Offer } from "../../utils/offers";
import { travellersText } from "../../utils/partyText";
import { OldAndNew } from "../changes/OldAndNew";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const ROWS_AT_FIRST = 30;
/** Fewer are ticked as quickly one by one. */
const MANY_ROWS = 4;

type RowsProps = { offer: Offer; state: OffersState; isAsked: boolean };

function OfferRows({
  offer: { question, text, rows },
  state: { ticked, tick, chosen },
  isAsked,
}: RowsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const itinerary = itineraryOf(chosen.copy, useMe().user.id);
  const [shown, more] = useFirstFew(rows, ROWS_AT_FIRST);
  const areAllTicked = rows.every((row) => ticked.has(row));
  return (
    <>
      {!isAsked && (
        <Text font="h4" heading={3}>
          {question}
        </Text>
      )}
      {!!text && <Text font="sub">{text}</Text>}
      <Group>
        {shown.map((row) => {
          const event = itinerary.byId.get(row.id);
          const note = joined([
            !!row.detours?.length && t("offers.detour.note"),
            row.note,
            event && travellersText({ t, format }, itinerary, event),
          ]);
          return (
            <ChoiceRow
              key={keyOfRow(row)}
              role="checkbox"
              leading={<Disc {...EVENT_LOOKS[row.event.type]} />}
              title={row.title}
              sub={
                <Row wrap gap={0} align="baseline" style={styles.facts}>
                  <OldAndNew font="label" before={row.before} after={row.after} />
                  {note !== "" && <Text font="caption">{note}</Text>}
                </Row>
              }
              checked={ticked.has(row)}
              onPress={() => tick([row], !ticked.has(row))}
            />
          );
        })}
      </Group>
      {more}
      {rows.length >= MANY_ROWS && (
        <Button
          kind="link"
          size="small"
          label={t(areAllTicked ? "offers.tickNone" : "offers.tickAll")}
          onPress={() => tick(rows, !areAllTicked)}
        />
      )}
    </>
  );
}

/** With `isFirstAsked`, the sheet's own title is the first offer's question. */
type Props = { state: OffersState; isFirstAsked?: boolean };

export function OfferList({ state, isFirstAsked = false }: Props): ReactElement {
  return (
    <>
      <Warnings warnings={state.detours} />
      <Warnings warnings={state.warnings} />
      {state.offers.map((offer, index) => (
        <OfferRows key={offer.question} offer={offer} state={state} isAsked={isFirstAsked && index === 0} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ facts: { columnGap: 8 } });

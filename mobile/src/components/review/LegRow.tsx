import type { LegFields } from "@lobbycall/domain/inputs/leg";
import type { LegVerdict } from "@lobbycall/domain/review/compare";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RemoveButton, StateTag } from "./EventRow";
import { useFormat } from "../../hooks/app/useFormat";
import { useZoneText } from "../../hooks/form/useZoneText";
import type { OpenReview } from "../../hooks/review/useReview";
import { useToday } from "../../hooks/today/useToday";
import { countryName } from "../../utils/cityText";
import { joined } from "../../utils/eventText";
import { OldAndNew } from "../changes/OldAndNew";
import { Column, Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { review: OpenReview; leg: LegVerdict };

/** A leg that saving makes, or one of the tour's that it makes longer. */
export function LegRow({ review, leg: { before, after, drafted } }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const zoneText = useZoneText();
  const today = useToday();
  const datesOf = ({ startDate, endDate }: LegFields) => format.range(startDate, endDate, today);
  const sub = (
    <Column gap={3}>
      <OldAndNew font="sub" before={before ? datesOf(before) : undefined} after={datesOf(after)} />
      <Text font="sub">
        {joined([
          countryName(after.countryCode, format.locale),
          zoneText(after.timezone, `${after.startDate}T12:00`),
        ])}
      </Text>
      <Row wrap gap={6}>
        {review.copy && <StateTag state={before ? "changed" : "new"} />}
        {drafted?.unconfirmed && <UnconfirmedTag />}
      </Row>
    </Column>
  );
  return (
    <ListRow
      testID="draft-leg"
      icon="location-outline"
      title={after.city || t("imports.review.cityNeeded")}
      sub={sub}
      actions={
        drafted && <RemoveButton review={review} id={drafted.id} name={after.city || datesOf(after)} />
      }
      onPress={drafted ? () => review.open({ kind: "leg", leg: drafted }, drafted.id) : undefined}
    />
  );
}

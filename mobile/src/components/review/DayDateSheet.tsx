import { withDates, yearsLater } from "@lobbycall/domain/review/days";
import { daysBetween, shiftDate } from "@lobbycall/domain/time/dates";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { OpenReview } from "../../hooks/review/useReview";
import { DateSheet } from "../calendar/DateSheet";
import { Button } from "../ui/Button";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Row } from "../ui/Layout";

type Props = { review: OpenReview; date: string };

export function DayDateSheet({ review: { draft, change, close }, date }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [movesAll, setMovesAll] = useState(false);

  function move(newDate: (old: string) => string): void {
    const ids = draft.events.filter((event) => movesAll || event.date === date).map(({ id }) => id);
    change((old) => withDates(old, ids, newDate), t("imports.review.moved", { count: ids.length }));
    close();
  }

  const footer = (
    <>
      {draft.events.some((event) => event.date !== date) && (
        <ChoiceRow
          role="checkbox"
          checked={movesAll}
          title={t("imports.review.moveAll")}
          onPress={() => setMovesAll(!movesAll)}
        />
      )}
      <Row wrap>
        {[-1, 1].map((years) => (
          <Button
            key={years}
            grow
            kind="outline"
            label={format.fullDate(yearsLater(date, years))}
            onPress={() => move((old) => yearsLater(old, years))}
          />
        ))}
      </Row>
    </>
  );
  return (
    <DateSheet
      visible
      date={date}
      title={t("imports.review.changeDate")}
      footer={footer}
      onPick={(picked) => move((old) => shiftDate(old, daysBetween(date, picked)))}
      onClose={close}
    />
  );
}

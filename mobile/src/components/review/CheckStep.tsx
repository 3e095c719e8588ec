import type { Check } from "@lobbycall/domain/review/checks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EventRow } from "./EventRow";
import { UndoLine } from "./UndoLine";
import { useFormat } from "../../hooks/app/useFormat";
import { useAnswers } from "../../hooks/review/useAnswers";
import type { OpenReview } from "../../hooks/review/useReview";
import { useBackButton } from "../../hooks/ui/useBackButton";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { checkText } from "../../utils/checkText";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { NavHeader } from "../ui/Header";
import { Column, Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";
import { Text } from "../ui/Text";

const SHOWN_AT_FIRST = 3;

type Props = { review: OpenReview; check: Check; step: number };

/** One thing to check: the value, why it is in doubt, and the events that it concerns. */
export function CheckStep({ review, check, step }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [likeliest, ...others] = useAnswers(review, check);
  const [shown, more] = useFirstFew(check.about, SHOWN_AT_FIRST);
  const { label, value, why } = checkText({ t, format }, check, review.comparison);
  const leave = () => review.setStep(null);
  useBackButton(leave);
  const dates = format.range(check.about[0].after.date, (check.about.at(-1) ?? check.about[0]).after.date);

  const title = t("imports.review.check.title", { step: step + 1, steps: review.checks.length });
  const footer = (
    <>
      <UndoLine undo={review.undo} />
      <Row wrap>
        <Button
          grow
          size="large"
          label={t("imports.review.check.skip")}
          onPress={() => review.setStep(step + 1)}
        />
        <Button grow kind="primary" size="large" label={likeliest.label} onPress={likeliest.run} />
      </Row>
    </>
  );
  return (
    <Screen header={<NavHeader title={title} leave="close" onLeave={leave} />} footer={footer}>
      <Column gap={2}>
        <Text font="caption">{label}</Text>
        <Text font="h2" heading={2}>
          {value}
        </Text>
      </Column>
      <Note tone="unconfirmed" text={why} />
      <Row wrap>
        {others.map((other, index) => (
          <Button key={index} grow kind="outline" label={other.label} onPress={other.run} />
        ))}
      </Row>
      <SectionTitle title={t("imports.review.events", { count: check.about.length })} aside={dates} />
      <Group>
        {shown.map((verdict) => (
          <EventRow key={verdict.row.id} review={review} verdict={verdict} />
        ))}
      </Group>
      {more}
    </Screen>
  );
}

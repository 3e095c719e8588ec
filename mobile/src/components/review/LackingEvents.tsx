import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { whoText } from "./EventValues";
import { useFormat } from "../../hooks/app/useFormat";
import type { OpenReview } from "../../hooks/review/useReview";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { dayAndTime, joined } from "../../utils/eventText";
import { toggled } from "../../utils/toggled";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { SectionTitle } from "../ui/SectionTitle";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const SHOWN_AT_FIRST = 5;

type Props = { review: OpenReview };

/** The tour's events that the sheet does not have. They stay, unless they are ticked. */
export function LackingEvents({ review: { comparison, draft, change } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, more] = useFirstFew(comparison.lacking, SHOWN_AT_FIRST);
  if (shown.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("imports.review.lacking")} aside={String(comparison.lacking.length)} />
      <Text font="sub">{t("imports.review.lackingText")}</Text>
      <Group>
        {shown.map((event) => {
          const { id, title, date, startLocal, timezone, locationName } = event;
          const when = startLocal ? dayAndTime(format, startLocal, timezone) : format.day(date);
          const isRemoved = draft.removedIds.includes(id);
          return (
            <ChoiceRow
              key={id}
              role="checkbox"
              checked={isRemoved}
              title={title}
              sub={joined([when, locationName, whoText({ t, format }, comparison, event)])}
              trailing={isRemoved && <Tag tone="danger" label={t("imports.review.toRemove")} />}
              onPress={() => change((old) => ({ ...old, removedIds: toggled(old.removedIds, id) }))}
            />
          );
        })}
      </Group>
      {more}
    </>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OpenReview } from "../../hooks/review/useReview";
import { joined } from "../../utils/eventText";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";

type Props = { review: OpenReview; listsLacking: boolean };

export function ReviewSummary({ review, listsLacking }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, comparison, checks, showsSame } = review;
  const same = comparison.verdicts.filter(({ state }) => state === "same").length;
  const lacking = listsLacking ? comparison.lacking.length : 0;
  const found = t("imports.review.found", {
    legs: t("imports.review.legs", { count: draft.legs.length }),
    events: t("imports.review.events", { count: draft.events.length }),
    file: draft.fileName,
  });
  return (
    <Group>
      <ListRow
        leading={<Disc icon="document-text" tone="primary" />}
        title={found}
        sub={joined(
          [t("imports.review.notSaved"), lacking > 0 && t("imports.review.lacks", { count: lacking })],
          " ",
        )}
      />
      {checks.length > 0 && (
        <ListRow
          leading={<Disc icon="help" tone="unconfirmed" />}
          title={t("imports.review.toCheck", { count: checks.length })}
          sub={t("imports.review.stepThrough")}
          onPress={() => review.setStep(0)}
        />
      )}
      {same > 0 && (
        <ListRow
          leading={<Disc icon="checkmark" tone="neutral" />}
          title={t("imports.review.same", { count: same })}
          sub={t(showsSame ? "imports.review.hideSame" : "imports.review.showSame")}
          mark={<Icon name={showsSame ? "chevron-up" : "chevron-down"} size={18} color="muted" />}
          aria-expanded={showsSame}
          onPress={() => review.setShowsSame(!showsSame)}
        />
      )}
    </Group>
  );
}

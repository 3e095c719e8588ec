import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OpenReview } from "../../hooks/review/useReview";
import { useSaveToTour } from "../../hooks/review/useSaveToTour";
import { countsText } from "../../utils/reviewSave";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { review: OpenReview; onSaved: (tourId: string) => unknown };

export function SaveToTour({ review, onSaved }: Props): ReactElement {
  const { t } = useTranslation();
  const save = useSaveToTour(review, onSaved);
  const counts = countsText(t, review.comparison, review.draft);
  return (
    <>
      <Note tone="danger" text={save.error} />
      <Text font="caption" align="center" aria-live="polite">
        {counts || t("imports.review.nothingToSave")}
      </Text>
      <Button
        kind="primary"
        size="large"
        label={t(counts ? "imports.review.saveToTour" : "common.done")}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
}

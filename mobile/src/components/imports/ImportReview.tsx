import { LIMITS } from "@lobbycall/domain/limits";
import type { Review } from "@lobbycall/domain/schemas/import";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { TourChoiceSheet } from "./TourChoiceSheet";
import { useImportReview } from "../../hooks/imports/useImportReview";
import type { KeptReview } from "../../hooks/review/useKeptReview";
import { ReviewPage } from "../review/ReviewPage";
import { SaveToTour } from "../review/SaveToTour";
import { Button } from "../ui/Button";
import { PickerField, TextField } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { jobId: string; draft: Review; kept: KeptReview<Review> };

export function ImportReview({ jobId, draft, kept }: Props): ReactElement {
  const { t } = useTranslation();
  const { review, tours, nameError, saveAsTour, finish, discard } = useImportReview(jobId, draft, kept);
  const [isChoosing, setIsChoosing] = useState(false);

  const asTour = (
    <Row wrap>
      {tours.length > 0 && (
        <Button grow size="large" label={t("imports.review.addToTour")} onPress={() => setIsChoosing(true)} />
      )}
      <Button
        grow
        kind="primary"
        size="large"
        label={t("imports.review.save")}
        disabled={draft.legs.length === 0}
        busy={saveAsTour.busy}
        onPress={saveAsTour.run}
      />
    </Row>
  );
  const footer = (
    <>
      <Note tone="danger" text={discard.error ?? (review.copy ? null : saveAsTour.error)} />
      {review.copy ? <SaveToTour review={review} onSaved={finish} /> : asTour}
    </>
  );
  return (
    <>
      <ReviewPage review={review} footer={footer} onDiscard={discard.run}>
        {review.copy ? (
          <PickerField
            alone
            label={t("imports.review.addingTo")}
            value={review.copy.tour.name}
            onPress={() => setIsChoosing(true)}
          />
        ) : (
          <TextField
            alone
            label={t("fields.name")}
            value={draft.name}
            maxLength={LIMITS.name}
            error={nameError}
            onChangeText={(name) => review.change((old) => ({ ...old, name }))}
          />
        )}
      </ReviewPage>
      {isChoosing && (
        <TourChoiceSheet
          tours={tours}
          chosenId={review.copy?.tour.id ?? null}
          onChoose={(tourId) => review.change((old) => ({ ...old, tourId }))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

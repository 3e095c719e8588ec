import type { SheetReview } from "@lobbycall/domain/schemas/sheet";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReview } from "../../hooks/review/useReview";
import type { SheetReading } from "../../hooks/sheets/useSheetReading";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useGoBack } from "../../hooks/ui/useGoBack";
import { ReviewPage } from "../review/ReviewPage";
import { SaveToTour } from "../review/SaveToTour";
import { PickerField } from "../ui/Field";

type Props = { reading: SheetReading; draft: SheetReview };

export function SheetReviewPage({ reading: { kept, openColumns }, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const review = useReview(draft, kept);
  const headings = draft.layout.columns
    .flatMap(({ heading, role, examples }, at) =>
      role === "ignored" && examples.length > 0
        ? heading || t("imports.sheet.column", { number: at + 1 })
        : [],
    )
    .join(", ");

  async function finish(): Promise<void> {
    await kept.forget();
    review.release();
    goBack();
  }
  async function discard(): Promise<void> {
    if (await confirm({ ...t("imports.sheet.discard", { returnObjects: true }), destructive: true }))
      await finish();
  }

  return (
    <ReviewPage
      listsLacking
      review={review}
      footer={<SaveToTour review={review} onSaved={finish} />}
      onDiscard={discard}
    >
      <PickerField
        alone
        label={t("imports.sheet.columns")}
        value={headings ? t("imports.sheet.notRead", { headings }) : t("imports.sheet.allRead")}
        onPress={openColumns}
      />
    </ReviewPage>
  );
}

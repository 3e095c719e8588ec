import { mayNow } from "@lobbycall/domain/access/permissions";
import { parseOrRefuse, refusalOf } from "@lobbycall/domain/schemas/fields";
import { type Review, reviewedDraftInput } from "@lobbycall/domain/schemas/import";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useDiscardImport } from "./useImportJob";
import { logged } from "../../device/errorLog";
import type { StackNavigation } from "../../types/navigation";
import { errorText } from "../../utils/errorText";
import { useActions } from "../app/useActions";
import { useAppState } from "../app/useAppState";
import { useBackend } from "../app/useBackend";
import { usePremiumCall } from "../plans/usePremium";
import type { KeptReview } from "../review/useKeptReview";
import { useReview } from "../review/useReview";
import { useToast } from "../ui/useFeedback";
import { useGoBack } from "../ui/useGoBack";
import { useTask } from "../ui/useTask";

/** An import's review, and the three ways in which it ends. */
export function useImportReview(jobId: string, draft: Review, kept: KeptReview<Review>) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const goBack = useGoBack();
  const toast = useToast();
  const backend = useBackend();
  const actions = useActions();
  const withPremium = usePremiumCall();
  const review = useReview(draft, kept);
  const tours = useAppState((state) => state.tours).filter((tour) => mayNow(tour, "plan"));
  const nameProblem = reviewedDraftInput.shape.name.safeParse(draft.name).error;
  const nameError = nameProblem && errorText(t, refusalOf(nameProblem));

  async function leave(way: () => void): Promise<void> {
    await kept.forget();
    review.release();
    way();
  }
  const openTour = (tourId: string) => leave(() => navigation.replace("TourEditor", { tourId }));

  const saveAsTour = useTask(async () => {
    if (nameError) return toast(`${t("fields.name")}: ${nameError}`, { failed: true });
    if (review.askWhatBlocks()) return;
    // A leg that still has no city has no events either, or it would have been asked about.
    const legs = draft.legs.filter(({ city, countryCode }) => city && countryCode);
    const reviewed = parseOrRefuse(reviewedDraftInput, { ...draft, legs });
    const { tourId } = await withPremium(backend.imports.saveAsTour(jobId, reviewed));
    if (!tourId) return;
    actions.chooseTour(tourId);
    await actions.refresh();
    await openTour(tourId);
    toast(t("imports.review.saved"));
  });

  /** Once its events are in a tour's outbox. Offline the import stays open, and would add nothing a second time. */
  function finish(tourId: string): Promise<void> {
    backend.imports.discard(jobId).catch(logged("closing an import"));
    return openTour(tourId);
  }

  return {
    review,
    tours,
    nameError,
    saveAsTour,
    finish,
    discard: useDiscardImport(jobId, () => leave(goBack)),
  };
}

import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { Sheet } from "../ui/Sheet";

type Props = {
  tours: Tour[];
  chosenId: string | null;
  onChoose: (tourId: string | null) => void;
  onClose: () => void;
};

export function TourChoiceSheet({ tours, chosenId, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const choose = (tourId: string | null) => () => {
    onChoose(tourId);
    onClose();
  };
  return (
    <Sheet title={t("imports.review.addToTour")} sub={t("imports.review.addToTourText")} onClose={onClose}>
      <Group role="radiogroup" aria-label={t("imports.review.addToTour")}>
        {tours.map(({ id, name, startDate, endDate }) => (
          <ChoiceRow
            key={id}
            role="radio"
            checked={id === chosenId}
            title={name}
            sub={startDate && endDate && format.range(startDate, endDate)}
            onPress={choose(id)}
          />
        ))}
        {chosenId !== null && (
          <ChoiceRow
            role="radio"
            checked={false}
            icon="add"
            title={t("imports.review.newTour")}
            onPress={choose(null)}
          />
        )}
      </Group>
    </Sheet>
  );
}

import { hasNewsForMe } from "@lobbycall/domain/changes/concern";
import { compareText } from "@lobbycall/domain/day/order";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "../../hooks/account/useMe";
import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { useToday } from "../../hooks/today/useToday";
import { useCurrentTour } from "../../hooks/tours/useCurrentTour";
import { sizes, TIGHT_SCALING } from "../../theme";
import { UnseenTag } from "../changes/UnseenTag";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

type Props = {
  /** As the screen's title. Otherwise it is a quiet line, for under a tab's own title. */
  large?: boolean;
  sub?: string;
  onSwitch?: () => void;
};

/** The current tour's name, which opens the list of my tours. */
export function TourSwitcher({ large, sub, onSwitch }: Props): ReactElement | null {
  const { t } = useTranslation();
  const tour = useCurrentTour();
  const [isOpen, setOpen] = useState(false);
  const { chooseTour } = useActions();
  const myId = useMe().user.id;
  const copies = useAppState((state) => state.copies);
  const hasNewsElsewhere = useMemo(
    () =>
      Object.values(copies).some(
        (copy) => copy.tour.id !== tour?.id && copy.tour.status === "active" && hasNewsForMe(copy, myId),
      ),
    [copies, tour, myId],
  );
  if (!tour) return null;

  const choose = (tourId: string) => {
    setOpen(false);
    chooseTour(tourId);
    onSwitch?.();
  };
  return (
    <>
      <Touchable
        aria-label={[tour.name, sub, t("today.switchTour"), hasNewsElsewhere && t("changes.newElsewhere")]
          .filter(Boolean)
          .join(", ")}
        onPress={() => setOpen(true)}
        style={styles.switcher}
      >
        <Row gap={4}>
          <Text
            font={large ? "h2" : "label"}
            color={large ? "ink" : "body"}
            numberOfLines={1}
            maxFontSizeMultiplier={TIGHT_SCALING}
          >
            {tour.name}
          </Text>
          <Icon name="chevron-down" size={large ? 18 : 15} />
          {hasNewsElsewhere && <Icon name="ellipse" size={10} color="changed" />}
        </Row>
        {!!sub && (
          <Text font="sub" numberOfLines={1} maxFontSizeMultiplier={TIGHT_SCALING}>
            {sub}
          </Text>
        )}
      </Touchable>
      {isOpen && <TourSheet current={tour} onChoose={choose} onClose={() => setOpen(false)} />}
    </>
  );
}

type SheetProps = { current: Tour; onChoose: (tourId: string) => void; onClose: () => void };

function TourSheet({ current, onChoose, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday(current.id);
  const tours = [...useAppState((state) => state.tours)].sort(
    (a, b) => compareText(a.status, b.status) || compareText(a.startDate ?? today, b.startDate ?? today),
  );
  return (
    <Sheet title={t("today.switchTour")} onClose={onClose}>
      <Group role="radiogroup" aria-label={t("common.tabs.Tours")}>
        {tours.map(({ id, name, startDate, endDate, status }) => (
          <ChoiceRow
            key={id}
            role="radio"
            checked={id === current.id}
            title={name}
            sub={startDate && endDate && format.range(startDate, endDate, today)}
            trailing={status === "archived" ? <Tag label={t("today.archived")} /> : <UnseenTag tourId={id} />}
            onPress={() => onChoose(id)}
          />
        ))}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexShrink: 1,
    minWidth: sizes.touch,
    maxWidth: "100%",
    minHeight: sizes.touch,
    justifyContent: "center",
  },
});

import { mayNow } from "@lobbycall/domain/access/permissions";
import { type Unreached, urgentlyUnreached } from "@lobbycall/domain/changes/chase";
import { heldEntries } from "@lobbycall/domain/changes/concern";
import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChaseSheet } from "./ChaseSheet";
import { useMe } from "../../hooks/account/useMe";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { colors, radii, sizes } from "../../theme";
import { subjectText } from "../../utils/changeText";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Up to this many people share a van, and hear of a change there. */
const SMALL_CREW = 8;

type Props = { tourId: string; now: number };

/** A planner's one line on Today, for as long as someone has not seen an urgent change. */
export const ChaseLine = memo(function ChaseLine({ tourId, now }: Props): ReactElement | null {
  const myId = useMe().user.id;
  const latest = useTourCopy(tourId);
  const deferred = useDeferredValue(latest);
  // Nobody can have missed my edit before the server has entered it, so a save need not wait for this line.
  const copy = deferred?.changes === latest?.changes ? deferred : latest;
  const left = useMemo(() => {
    const isWanted = copy && mayNow(copy.tour, "seeWhoHasSeen") && copy.tour.memberCount > SMALL_CREW;
    return isWanted ? urgentlyUnreached(copy, myId, now) : [];
  }, [copy, myId, now]);
  return copy && left.length > 0 ? <Line key={tourId} copy={copy} left={left} /> : null;
});

const Line = memo(function Line({ copy, left }: { copy: TourCopy; left: Unreached[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t("changes.chase.line", { count: left.length });
  const missed = new Set(left.flatMap((person) => person.missed));
  return (
    <>
      <Touchable testID="chase-line" onPress={() => setOpen(true)} style={styles.line}>
        <Icon name="eye-off" size={18} color="changed" />
        <Column grow>
          <Text font="label" color="changed">
            {title}
          </Text>
          <Text font="caption" color="body" numberOfLines={1}>
            {subjectText(t, [...missed])}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="changed" />
      </Touchable>
      {isOpen && (
        <ChaseSheet
          title={title}
          saves={groupIntoFeed(heldEntries(copy)).filter(({ entries }) =>
            entries.some((entry) => missed.has(entry)),
          )}
          left={left}
          copy={copy}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touch,
    paddingVertical: 6,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.changedTint,
  },
});

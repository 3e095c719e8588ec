import { distanceM } from "@lobbycall/domain/location/bearing";
import { isStale } from "@lobbycall/domain/location/share";
import type { Member } from "@lobbycall/domain/schemas/member";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePositions } from "./usePositions";
import { IconButton } from "../../components/ui/IconButton";
import { useMe } from "../account/useMe";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";

type Whereabouts = { text: string; findButton?: ReactElement };

/** What the list of members says of who is sharing: in sum, and on each one's row. */
export function useWhereabouts(tourId: string): {
  summary: string | null;
  of: (member: Member) => Whereabouts | null;
} {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const myId = useMe().user.id;
  const { positions } = usePositions(tourId);
  const positionOf = (id: string) => positions.find(({ userId }) => userId === id);
  const mine = positionOf(myId);

  function of(member: Member): Whereabouts | null {
    const theirs = positionOf(member.userId);
    if (!theirs) return null;
    if (theirs === mine) return { text: t("location.sharing") };
    const where = mine ? format.distance(distanceM(mine, theirs)) : t("location.sharing");
    const findButton = (
      <IconButton
        icon="compass-outline"
        {...(isStale(theirs, now) ? { kind: "outline", color: "muted" } : { kind: "tint" })}
        label={t("location.findPerson", { name: format.person(member) })}
        onPress={() => navigation.navigate("Compass", { tourId, userId: member.userId })}
      />
    );
    return { text: `${where} · ${format.ago(theirs.updatedAt, now)}`, findButton };
  }

  return {
    summary: positions.length > 0 ? t("location.sharingCount", { count: positions.length }) : null,
    of,
  };
}

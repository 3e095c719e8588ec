import { mayNow } from "@lobbycall/domain/access/permissions";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";

type Props = { tour: Tour; member: Member; onLeave?: () => void };

/** What a planner can do with the events of someone in the crew. */
export function ScheduleActions({
  tour,
  member: { tourId, userId, role },
  onLeave,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!mayNow(tour, "plan") || role === "promoter") return null;
  function open(screen: "Replace" | "SameSchedule") {
    onLeave?.();
    navigation.navigate(screen, { tourId, userId });
  }
  return (
    <Group>
      <ListRow
        icon="swap-horizontal"
        title={t("parties.takeover.replace.action")}
        onPress={() => open("Replace")}
      />
      <ListRow
        icon="copy-outline"
        title={t("parties.takeover.same.action")}
        onPress={() => open("SameSchedule")}
      />
    </Group>
  );
}

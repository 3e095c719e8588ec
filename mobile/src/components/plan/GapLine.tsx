import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import type { Gap } from "@lobbycall/domain/planning/toDo";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import type { Color } from "../../theme";
import { joined, type Wording } from "../../utils/eventText";
import { fieldLabel } from "../../utils/fieldText";
import { overlapText } from "../../utils/moveText";
import { peopleText } from "../../utils/partyText";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const LOOKS = {
  nobody: { icon: "person-remove", color: "changed" },
  overlap: { icon: "warning", color: "danger" },
  tickets: { icon: "ticket", color: "changed" },
  unconfirmed: { icon: "help-circle", color: "unconfirmed" },
} as const satisfies Record<Gap["kind"], { icon: IconName; color: Color }>;

function gapText(wording: Wording, { members }: Itinerary, gap: Gap): string {
  const { t } = wording;
  switch (gap.kind) {
    case "nobody":
      return t("editor.toDo.nobody");
    case "overlap":
      return overlapText(wording, gap.transfer);
    case "tickets":
      return joined([
        t("editor.toDo.noTicket", { names: peopleText(wording, { members, userId: null }, gap.userIds) }),
        gap.unnamedFiles > 0 && t("editor.toDo.unnamedFiles", { count: gap.unnamedFiles }),
      ]);
    case "unconfirmed":
      return t("editor.flag.label", { field: gap.fields.map((field) => fieldLabel(t, field)).join(", ") });
  }
}

type Props = { gap: Gap; itinerary: Itinerary };

export function GapLine({ gap, itinerary }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, color } = LOOKS[gap.kind];
  return (
    <Row gap={5} align="top">
      <Icon name={icon} size={17} color={color} />
      <Text font="sub" color={color}>
        {gapText({ t, format }, itinerary, gap)}
      </Text>
    </Row>
  );
}

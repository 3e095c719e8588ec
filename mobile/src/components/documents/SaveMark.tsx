import type { ReactElement } from "react";

import type { SaveState } from "../../hooks/documents/useSaveState";
import { type Tone, tones } from "../../theme";
import { Icon, type IconName } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

export const SAVE_LOOKS: Record<SaveState["status"], { icon: IconName; tone: Tone }> = {
  saved: { icon: "checkmark-circle", tone: "saved" },
  saving: { icon: "arrow-down-circle", tone: "primary" },
  unsaved: { icon: "cloud-outline", tone: "neutral" },
  failed: { icon: "alert-circle", tone: "danger" },
  outdated: { icon: "warning", tone: "changed" },
  connect: { icon: "cloud-offline-outline", tone: "neutral" },
};

type Props = { state: SaveState; bare?: boolean };

export function SaveMark({ state: { status, label }, bare }: Props): ReactElement {
  const { icon, tone } = SAVE_LOOKS[status];
  if (!bare) return <Tag icon={icon} tone={tone} label={label} />;
  return (
    <Row gap={3}>
      <Icon name={icon} size={13} color={tones[tone].color} />
      <Text font="caption" color={tones[tone].color}>
        {label}
      </Text>
    </Row>
  );
}

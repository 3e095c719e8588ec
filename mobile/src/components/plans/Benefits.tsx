import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";

const BENEFITS = [
  { name: "tours", icon: "infinite", tone: "primary" },
  { name: "import", icon: "sparkles", tone: "violet" },
  { name: "reading", icon: "scan", tone: "saved" },
] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <Group>
      {BENEFITS.map(({ name, ...look }) => (
        <ListRow
          key={name}
          leading={<Disc tile {...look} />}
          title={t(`plans.benefits.${name}.title`)}
          sub={t(`plans.benefits.${name}.sub`)}
        />
      ))}
    </Group>
  );
}

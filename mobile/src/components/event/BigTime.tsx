import { timeOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { zoneAt } from "../../utils/timeWithZone";
import { Text } from "../ui/Text";

type Props = { local: string | null; zone: string; align?: "right" };

export function BigTime({ local, zone, align }: Props): ReactElement {
  const { t } = useTranslation();
  if (!local) {
    return (
      <Text font="h2" color="muted" align={align}>
        {t("event.noTime")}
      </Text>
    );
  }
  return (
    <Text font="big" align={align}>
      {timeOf(local)}
      <Text font="strong" color="muted">{` ${zoneAt(local, zone)}`}</Text>
    </Text>
  );
}

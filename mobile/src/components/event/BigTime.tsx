import { timeOf } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { zoneAt } from "../../utils/eventText";
import { Text } from "../ui/Text";

type Props = { local: string | null; zone: string; font?: "big" | "h1"; align?: "right"; struck?: boolean };

export function BigTime({ local, zone, font = "big", align, struck }: Props): ReactElement {
  const { t } = useTranslation();
  if (!local) {
    return (
      <Text font="h2" color="muted" align={align}>
        {t("event.noTime")}
      </Text>
    );
  }
  return (
    <Text font={font} align={align}>
      <Text font={font} struck={struck}>
        {timeOf(local)}
      </Text>
      <Text font="strong" color="muted">{` ${zoneAt(local, zone)}`}</Text>
    </Text>
  );
}

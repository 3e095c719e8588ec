import { SHARE_HOURS } from "@lobbycall/domain/location/share";
import { HOUR } from "@lobbycall/domain/time/dates";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { openSystemSettings } from "../../device/links";
import { useAppState } from "../../hooks/app/useAppState";
import { useFormat } from "../../hooks/app/useFormat";
import { useLocationShare } from "../../hooks/location/useLocationShare";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Segmented } from "../ui/Segmented";
import { SwitchRow } from "../ui/SwitchRow";

type Props = { tourId: string };

export const ShareCard = memo(function ShareCard({ tourId }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { share, isOn, isFromHere, certainty, hours, problem, busy, error, start, stop, chooseHours } =
    useLocationShare(tourId);
  const tour = useAppState(({ tours }) => tours.find(({ id }) => id === share?.tourId)?.name);
  const isWeb = Platform.OS === "web";
  const running = share?.expiresAt
    ? t("location.until", { time: format.clock(share.expiresAt) })
    : t("location.untilTurnedOff");
  const elsewhere = t("location.sharingWith", { tour: tour ?? t("location.anotherTour") });
  const sentence = share ? (isOn ? running : elsewhere) : t(`location.off.${certainty}`);
  const options = SHARE_HOURS.map((value) => ({
    value,
    label: value ? format.duration(value * HOUR) : t("location.untilOff"),
  }));

  return (
    <Card flush>
      <SwitchRow
        title={t("location.share")}
        sub={busy ? t("location.finding") : sentence}
        value={isOn}
        onChange={isOn ? stop : start}
      />
      <Column gap={8} style={styles.rest}>
        {share && !isOn && (
          <Note tone="primary" icon="navigate" text={t("location.oneTour")}>
            <Button size="small" kind="outline" label={t("location.stop")} onPress={stop} />
          </Note>
        )}
        <Segmented label={t("location.howLong")} options={options} value={hours} onChange={chooseHours} />
        {isOn && !isFromHere && <Note text={t("location.fromOtherDevice")} />}
        {isOn && isFromHere && isWeb && <Note text={t("location.whilePageOpen")} />}
        {problem === "archived" && <Note text={t("location.archived")} />}
        {problem === "denied" && (
          <Note tone="changed" text={t(isWeb ? "location.deniedInBrowser" : "location.denied")}>
            {openSystemSettings && (
              <Button
                size="small"
                kind="outline"
                label={t("common.openSettings")}
                onPress={openSystemSettings}
              />
            )}
          </Note>
        )}
        <Note tone="danger" text={problem === "noPosition" ? t("location.noPosition") : error} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({ rest: { paddingHorizontal: 14, paddingTop: 2, paddingBottom: 14 } });

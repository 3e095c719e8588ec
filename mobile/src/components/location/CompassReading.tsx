import { bearing, distanceM, octant, type Point } from "@lobbycall/domain/location/bearing";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CompassDial } from "./CompassDial";
import { useFormat } from "../../hooks/app/useFormat";
import { useHeading } from "../../hooks/location/useHeading";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

function Angle({ label, degrees }: { label: string; degrees: number | null }): ReactElement | null {
  const { t } = useTranslation();
  if (degrees === null) return null;
  return (
    <Card style={styles.angle}>
      <Text font="caption" align="center">
        {label}
      </Text>
      <Text font="h3" align="center">{`${degrees}° ${t(`location.points.${octant(degrees)}`)}`}</Text>
    </Card>
  );
}

type Props = { from?: Point; to?: Point };

export function CompassReading({ from, to }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const heading = useHeading();
  const way = from && to ? Math.round(bearing(from, to)) % 360 : null;
  return (
    <>
      {heading === null ? (
        <EmptyState picture="compass" title={t("location.noHeading")} text={t("location.noHeadingHint")} />
      ) : (
        <CompassDial heading={heading} bearing={way} />
      )}
      {from && to && (
        <Column>
          <Text font="display" align="center">
            {format.distance(distanceM(from, to))}
          </Text>
          <Text font="h3" align="center">
            {way !== null && heading !== null && t(`location.turns.${octant(way - heading)}`)}
          </Text>
        </Column>
      )}
      <Row align="stretch">
        <Angle label={t("location.facing")} degrees={heading} />
        <Angle label={t("location.bearing")} degrees={way} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ angle: { flex: 1 } });

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Circle, G, Line, Path, Svg, Text } from "../../device/svg";
import { fonts } from "../../theme";
import { usePalette } from "../../theme/scheme";

type Props = { heading: number; bearing: number | null };

const TICKS = Array.from({ length: 60 }, (_, index) => index * 6);
const CARDINALS = ["n", "e", "s", "w"] as const;
const { fontFamily, fontSize, fontWeight } = fonts.h3;

export function CompassDial({ heading, bearing }: Props): ReactElement {
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.dial}>
      <Svg width="100%" height="100%" viewBox="-165 -165 330 330">
        <Circle r={154} fill={palette.card} stroke={palette.glow} strokeWidth={2} />
        <Circle r={88} fill={palette.tint} />
        <G transform={`rotate(${-heading})`}>
          {TICKS.map((angle) => {
            const isMajor = angle % 30 === 0;
            const stroke = isMajor ? palette.body : palette.handle;
            return (
              <Line
                key={angle}
                y1={-146}
                y2={isMajor ? -134 : -140}
                stroke={stroke}
                strokeWidth={2}
                transform={`rotate(${angle})`}
              />
            );
          })}
          {CARDINALS.map((point, index) => (
            <Text
              key={point}
              y={7}
              textAnchor="middle"
              fill={point === "n" ? palette.dangerText : palette.body}
              transform={`rotate(${index * 90}) translate(0 -113) rotate(${heading - index * 90})`}
              {...{ fontFamily, fontSize, fontWeight }}
            >
              {t(`location.points.${point}`)}
            </Text>
          ))}
          {bearing !== null && (
            <Path
              d="M0 -62L42 46L0 22L-42 46Z"
              fill={palette.primaryText}
              stroke={palette.primaryText}
              strokeWidth={10}
              strokeLinejoin="round"
              transform={`rotate(${bearing})`}
            />
          )}
        </G>
        <Path d="M-9 -164H9L0 -148Z" fill={palette.inkText} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: "100%", maxWidth: 320, aspectRatio: 1, alignSelf: "center" },
});

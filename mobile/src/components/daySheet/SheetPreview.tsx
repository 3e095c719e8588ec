import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { HtmlFrame } from "../../device/HtmlFrame";
import { colors, radii, sizes } from "../../theme";
import { type Printable, wholePage } from "../../types/printable";

const PIXELS_A_POINT = 4 / 3;
const ignore = () => {};

type Props = { printable: Printable };

/** The pages as they will be printed, scaled down to the screen's width. */
export function SheetPreview({ printable }: Props): ReactElement {
  const { t } = useTranslation();
  // The page starts to load with the screen, and again only if that is laid out narrower.
  const usualWidth = Math.min(useWindowDimensions().width, sizes.column) - 2 * sizes.margin;
  const [shownWidth, setShownWidth] = useState(usualWidth);
  const { width, height, margin } = printable;
  const scale = Math.round(shownWidth) / (width * PIXELS_A_POINT);
  // With `zoom`, WebKit would keep small text at its least readable size, and so break the lines elsewhere.
  const head = `<meta name="viewport" content="width=device-width, initial-scale=1"><style>
    html { scrollbar-width: none; background: white }
    body { position: absolute; width: ${width}pt; transform: scale(${scale}); transform-origin: 0 0 }
    body > section { box-sizing: border-box; min-height: ${height - margin}pt; padding: ${margin}pt }
    section + section { border-top: 2pt dashed gray }</style>`;
  return (
    <View
      style={[styles.paper, { aspectRatio: width / height }]}
      onLayout={({ nativeEvent }) => setShownWidth(nativeEvent.layout.width)}
    >
      {shownWidth > 0 && (
        <HtmlFrame
          html={wholePage(printable, head)}
          title={t("daySheet.preview")}
          onReady={ignore}
          onMessage={ignore}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: "100%",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tag,
    backgroundColor: colors.white,
  },
});

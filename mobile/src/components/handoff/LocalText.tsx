import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { fonts } from "../../theme";
import { Text } from "../ui/Text";

type Props = ComponentProps<typeof Text> & { language: string; children: string };

const BEGINS_RIGHT_TO_LEFT = /^[^\p{L}]*[\u0590-\u08ff]/u;
/** Arabic, the Indian scripts and Thai stack marks above and below their letters. */
const TALL_SCRIPT = /[\u0600-\u109f]/;

/** Text in any country's script. A browser needs its language to choose the forms of its letters and to wrap it. */
export function LocalText({ language, font = "body", ...props }: Props): ReactElement {
  const dir = BEGINS_RIGHT_TO_LEFT.test(props.children) ? "rtl" : "ltr";
  const lineHeight = Math.round(fonts[font].fontSize * (TALL_SCRIPT.test(props.children) ? 1.55 : 1.25));
  return (
    <Text
      font={font}
      {...{ lang: language, dir }}
      {...props}
      style={[styles.text, styles[dir], { lineHeight }, Number(fonts[font].fontWeight) > 700 && styles.bold]}
    />
  );
}

const styles = StyleSheet.create({
  // Any spacing would part the joined letters of Arabic.
  text: { letterSpacing: 0 },
  // The device's own fonts, which draw what ours lacks, go no bolder.
  bold: { fontWeight: "700" },
  ltr: { textAlign: "left" },
  rtl: { textAlign: "right", writingDirection: "rtl" },
});

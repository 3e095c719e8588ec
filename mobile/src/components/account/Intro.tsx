import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Tone } from "../../theme";
import { Disc } from "../ui/Disc";
import type { IconName } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { icon: IconName; tone?: Tone; title: string; text: string; children?: ReactNode };

/** The head of a screen that asks one thing. */
export function Intro({ icon, tone, title, text, children }: Props): ReactElement {
  return (
    <Column style={styles.intro}>
      <Disc icon={icon} tone={tone} size={56} />
      <Text font="h1" heading={1} style={styles.title}>
        {title}
      </Text>
      <Text>{text}</Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingVertical: 8, paddingHorizontal: 4 },
  title: { marginTop: 18, marginBottom: 6 },
});

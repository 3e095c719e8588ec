import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Row } from "./Layout";
import { Text } from "./Text";

type Props = { title: string; aside?: string | null };

export function SectionTitle({ title, aside }: Props): ReactElement {
  return (
    <Row spread wrap gap={2} style={styles.title}>
      <Text font="label" color="body" heading={2}>
        {title}
      </Text>
      {!!aside && <Text font="sub">{aside}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { columnGap: 8, paddingTop: 4, paddingHorizontal: 4, marginBottom: -2 },
});

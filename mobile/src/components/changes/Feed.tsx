import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { ChangeCard } from "./ChangeCard";
import { OlderChanges } from "./OlderChanges";
import { useFeed } from "../../hooks/changes/useFeed";
import { colors, sizes } from "../../theme";
import { EmptyState } from "../ui/EmptyState";
import { Column, Row } from "../ui/Layout";
import { useBottomClearance } from "../ui/Screen";
import { Text } from "../ui/Text";

function Rule({ label, isNew }: { label: string; isNew?: boolean }): ReactElement {
  const line = <View style={[styles.line, isNew && styles.newLine]} />;
  return (
    <Row gap={10}>
      {line}
      <Text font="tag" color={isNew ? "changed" : "muted"} heading={2}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

export function Feed({ copy }: { copy: TourCopy }): ReactElement {
  const { t } = useTranslation();
  const { items, newCount, history } = useFeed(copy);
  const firstSeen = items.map(({ unseen }) => unseen).lastIndexOf(true) + 1;
  const paddingBottom = useBottomClearance();
  return (
    <FlatList
      data={items}
      keyExtractor={({ head }) => head.id}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      renderItem={({ item, index }) => (
        <Column gap={sizes.cardGap} style={styles.item}>
          {index === 0 && firstSeen > 0 && <Rule isNew label={t("changes.new", { count: newCount })} />}
          {index === firstSeen && <Rule label={t("changes.seen")} />}
          <ChangeCard item={item} copy={copy} history={history.entries} />
        </Column>
      )}
      onEndReached={() => history.older === "available" && history.loadOlder()}
      ListFooterComponent={<OlderChanges history={history} />}
      ListEmptyComponent={
        <EmptyState picture="notifications" title={t("changes.empty.title")} text={t("changes.empty.text")} />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: sizes.margin },
  item: { paddingBottom: sizes.cardGap },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  newLine: { backgroundColor: colors.changed },
});

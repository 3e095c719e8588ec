import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { MOST_OF_MINE } from "./BatchCard";
import { ChangeCard } from "./ChangeCard";
import { OlderChanges } from "./OlderChanges";
import { type FeedRow, useFeed } from "../../hooks/changes/useFeed";
import { colors, sizes } from "../../theme";
import { EmptyState } from "../ui/EmptyState";
import { Column, Row } from "../ui/Layout";
import { useBottomClearance } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";

/** About what a phone shows without scrolling. */
const CARDS_A_SCREEN = 4;
/** In a save of many events, this many lines are about as tall as a card. */
const LINES_A_CARD = 4;

function countInView(rows: FeedRow[]): number {
  let filled = 0;
  const last = rows.findIndex(({ myEventCount }) => {
    filled += 1 + (myEventCount > 1 ? Math.min(myEventCount, MOST_OF_MINE) / LINES_A_CARD : 0);
    return filled >= CARDS_A_SCREEN;
  });
  return last < 0 ? CARDS_A_SCREEN : last + 1;
}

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
  const { rows, newCount, hasOthers, scope, setScope, history } = useFeed(copy);
  const paddingBottom = useBottomClearance();
  const empty = scope === "mine" ? "emptyMine" : "empty";
  const scopes = [
    { value: "mine", label: t("today.mine") },
    { value: "everyone", label: t("common.everyone") },
  ] as const;

  function headingOf({ section }: FeedRow, index: number): ReactElement | null {
    if (rows[index - 1]?.section === section) return null;
    if (section === "seen") return <Rule label={t("changes.seen")} />;
    if (index === 0)
      return <Rule isNew={section === "newForMe"} label={t("changes.new", { count: newCount })} />;
    return <Rule label={t("changes.others")} />;
  }

  return (
    <>
      {hasOthers && (
        <View style={styles.scope}>
          <Segmented label={t("changes.scope")} options={scopes} value={scope} onChange={setScope} />
        </View>
      )}
      <FlatList
        key={scope}
        data={rows}
        initialNumToRender={countInView(rows)}
        maxToRenderPerBatch={CARDS_A_SCREEN}
        keyExtractor={({ item }) => item.head.id}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        renderItem={({ item: row, index }) => (
          <Column gap={sizes.cardGap} style={styles.item}>
            {headingOf(row, index)}
            <ChangeCard item={row.item} copy={copy} history={history.entries} />
          </Column>
        )}
        onEndReached={() => history.older === "available" && history.loadOlder()}
        ListFooterComponent={<OlderChanges history={history} />}
        ListEmptyComponent={
          <EmptyState
            picture="notifications"
            title={t(`changes.${empty}.title`)}
            text={t(`changes.${empty}.text`)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  scope: { paddingHorizontal: sizes.margin, paddingBottom: sizes.cardGap },
  list: { flexGrow: 1, paddingHorizontal: sizes.margin },
  item: { paddingBottom: sizes.cardGap },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  newLine: { backgroundColor: colors.changed },
});

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";

import { ConnectionCard } from "./ConnectionCard";
import { EditCard } from "./EditCard";
import { UnreadableEdits } from "./UnreadableEdits";
import { useAppState } from "../../hooks/app/useAppState";
import { useNow } from "../../hooks/app/useNow";
import type { QueuedEdit, RefusedEdit } from "../../sync/outboxItems";
import { column, sizes } from "../../theme";
import { EmptyState } from "../ui/EmptyState";
import { useBottomClearance } from "../ui/Screen";
import { SectionTitle } from "../ui/SectionTitle";

type Section = { title: string; aside?: string; data: (QueuedEdit | RefusedEdit)[] };

export function OutboxList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const paddingBottom = useBottomClearance();
  const hasUnreadable = useAppState((state) => state.unreadableEdits.length > 0);
  const sections: Section[] = [
    { title: t("sync.outbox.refusedTitle"), data: useAppState((state) => state.refused) },
    {
      title: t("sync.outbox.waitingTitle"),
      aside: t("sync.outbox.waitingHint"),
      data: useAppState((state) => state.queue),
    },
  ];
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.list, { paddingBottom }]}
      ListHeaderComponent={ConnectionCard}
      ListFooterComponent={UnreadableEdits}
      ListEmptyComponent={
        hasUnreadable ? null : (
          <EmptyState
            picture="checkmark-done"
            title={t("sync.outbox.emptyTitle")}
            text={t("sync.outbox.emptyText")}
          />
        )
      }
      renderSectionHeader={({ section }) => <SectionTitle title={section.title} aside={section.aside} />}
      renderItem={({ item }) => <EditCard edit={item} now={now} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { ...column, gap: sizes.cardGap, paddingHorizontal: sizes.margin },
});

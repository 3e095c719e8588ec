import { groupIntoFeed } from "@lobbycall/domain/changes/feed";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { memo, type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ChangeLines } from "./ChangeLines";
import { OlderChanges } from "./OlderChanges";
import { Reason } from "./Reason";
import { SeenBy } from "./SeenBy";
import type { ChangeHistory } from "../../hooks/changes/useChangeHistory";
import { useChase } from "../../hooks/changes/useChase";
import { useFeedReader } from "../../hooks/changes/useFeedReader";
import { type SaveProps, useSaveText } from "../../hooks/changes/useSaveText";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { Column, Row } from "../ui/Layout";
import { SectionTitle } from "../ui/SectionTitle";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const SAVES_AT_A_TIME = 10;

const HistoryRow = memo(function HistoryRow({ item, copy }: SaveProps): ReactElement {
  const { t } = useTranslation();
  const { title, tag, lines, author, byline } = useSaveText({ item, copy });
  const chase = useChase({ item, copy });
  return (
    <Row gap={12} align="top" style={styles.row}>
      <Avatar name={author} />
      <Column grow gap={3}>
        {tag && (
          <Row wrap gap={6}>
            <Tag {...tag} />
            {item.head.field === "document" && <Text font="label">{title}</Text>}
          </Row>
        )}
        {item.head.field !== "event" && lines.length > 0 && <ChangeLines lines={lines} canUnfold />}
        <Reason reason={item.head.reason} />
        <Text font="caption" color={item.unseen ? "changed" : "muted"}>
          {item.unseen ? t("changes.newByline", { byline }) : byline}
        </Text>
        {chase && <SeenBy item={item} copy={copy} chase={chase} />}
      </Column>
    </Row>
  );
});

type Props = { copy: TourCopy; history: ChangeHistory };

export function EventHistory({ copy: latestCopy, history }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SAVES_AT_A_TIME);
  // After a change the event itself is drawn first, and its history follows.
  const copy = useDeferredValue(latestCopy);
  const entries = useDeferredValue(history.entries);
  const reader = useFeedReader(copy.tour.id);
  const items = useMemo(() => groupIntoFeed(entries, reader), [entries, reader]);
  if (items.length === 0 && history.older === "none") return null;
  return (
    <>
      <SectionTitle title={t("changes.history")} />
      {items.length > 0 && (
        <Group>
          {items.slice(0, shown).map((item) => (
            <HistoryRow key={item.head.id} item={item} copy={copy} />
          ))}
        </Group>
      )}
      {items.length > shown ? (
        <Button kind="outline" label={t("changes.older")} onPress={() => setShown(shown + SAVES_AT_A_TIME)} />
      ) : (
        <OlderChanges history={history} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10, paddingHorizontal: 14 } });

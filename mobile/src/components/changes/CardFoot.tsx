import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SeenBy } from "./SeenBy";
import { useChase } from "../../hooks/changes/useChase";
import { useFeedUndo } from "../../hooks/changes/useFeedUndo";
import type { SaveProps } from "../../hooks/changes/useSaveText";
import { Button } from "../ui/Button";
import { Column, Row } from "../ui/Layout";
import { Note } from "../ui/Note";

/** `history` is the whole feed, which tells what has changed since this save. */
export type CardProps = SaveProps & { history: ChangeEntry[] };

/** What a planner has under a save: who has yet to see it and, under their own, Undo. */
export function CardFoot({ history, ...save }: CardProps): ReactElement | null {
  const { t } = useTranslation();
  const undo = useFeedUndo(save, history);
  const chase = useChase(save);
  if (!undo && !chase) return null;
  return (
    <Column gap={6} style={styles.foot}>
      <Row wrap>
        <View style={styles.names}>{chase && <SeenBy {...save} chase={chase} />}</View>
        {undo && (
          <Button
            kind="outline"
            size="small"
            icon="arrow-undo"
            label={t("changes.undo.action")}
            onPress={undo.run}
          />
        )}
      </Row>
      <Note tone="danger" text={undo?.error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  foot: { paddingLeft: 16, paddingRight: 14, paddingBottom: 10, marginTop: -2 },
  names: { flexGrow: 1, flexBasis: 136 },
});

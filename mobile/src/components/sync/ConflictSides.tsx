import type { Conflict } from "@lobbycall/domain/schemas/edit";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EditSubject } from "./EditSubject";
import { FieldLines } from "./FieldLines";
import { useNow } from "../../hooks/app/useNow";
import { useEditWording } from "../../hooks/sync/useEditWording";
import type { ConflictNotice } from "../../sync/outboxItems";
import { colors } from "../../theme";
import { disputedTime, disputedValues, fieldLines, labelIn, replacedSide } from "../../utils/editText";
import { Card } from "../ui/Card";
import { Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { notice: ConflictNotice; side: Conflict["kept"] };

function ConflictSide({ notice: { tourId, madeAt, change, conflict }, side }: Props): ReactElement {
  const wording = useEditWording(tourId);
  const { t, format } = wording;
  const now = useNow();
  const isKept = side === conflict.kept;
  const time = disputedTime(conflict, side);
  const lines = fieldLines(wording, disputedValues(conflict, side), change.kind, change.subject.type);
  const authors = {
    yours: `${t("common.you")} · ${format.moment(madeAt, now)}`,
    theirs: conflict.changedByName ?? t("common.someone"),
  };
  return (
    <Card
      testID={`conflict-${side}`}
      gap={4}
      style={[time ? styles.half : styles.whole, isKept && styles.kept]}
    >
      <Row>
        {isKept ? (
          <Tag label={t("sync.conflict.kept")} tone="saved" icon="checkmark-circle" />
        ) : (
          <Tag label={t("sync.conflict.replaced")} />
        )}
      </Row>
      {time ? (
        <Text font="big" color={isKept ? "ink" : "muted"} style={!isKept && styles.struck}>
          {time}
        </Text>
      ) : (
        <FieldLines lines={lines} unlabelled={lines.length === 1} struck={!isKept} />
      )}
      <Text font="caption">{authors[side]}</Text>
    </Card>
  );
}

/** What a notice is about, the value that was replaced, and the one that was kept. */
export function ConflictSides({ notice }: Pick<Props, "notice">): ReactElement {
  const { t } = useTranslation();
  const { kept, field } = notice.conflict;
  return (
    <>
      <EditSubject subject={notice.change.subject} what={labelIn(t, notice.change.kind, field)} />
      <Row wrap align="stretch">
        <ConflictSide notice={notice} side={replacedSide(notice.conflict)} />
        <ConflictSide notice={notice} side={kept} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: "45%" },
  whole: { width: "100%" },
  kept: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.wash },
  struck: { textDecorationLine: "line-through" },
});

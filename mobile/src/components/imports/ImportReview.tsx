import type { Draft } from "@lobbycall/domain/schemas/import";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DraftItemEditor } from "./DraftItemEditor";
import { DraftList } from "./DraftList";
import { DraftSummary } from "./DraftSummary";
import { useDraftReview } from "../../hooks/imports/useDraftReview";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Props = { jobId: string; fileName: string; original: Draft };

export function ImportReview({ jobId, fileName, original }: Props): ReactElement {
  const { t } = useTranslation();
  const review = useDraftReview(jobId, original);
  const { draft, opened, undo, save, discard } = review;
  if (opened?.isOpen) return <DraftItemEditor review={review} id={opened.id} />;

  const footer = (
    <>
      <Note tone="danger" text={save.error ?? discard.error} />
      {undo && (
        <Row spread>
          <Text font="sub" color="body" role="status" numberOfLines={1}>
            {undo.text}
          </Text>
          <Button
            kind="link"
            size="small"
            icon="arrow-undo"
            label={t("imports.review.undo")}
            onPress={undo.run}
          />
        </Row>
      )}
      <Row wrap>
        <Button
          kind="outline"
          size="large"
          color="danger"
          label={t("imports.discard.confirm")}
          disabled={save.busy}
          style={styles.discard}
          onPress={discard.run}
        />
        <Button
          grow
          kind="primary"
          size="large"
          label={t("imports.review.save")}
          disabled={draft.legs.length === 0}
          busy={save.busy}
          onPress={save.run}
        />
      </Row>
    </>
  );
  return (
    <Screen fixed header={<NavHeader title={t("imports.review.title")} />} footer={footer}>
      <DraftList review={review} header={<DraftSummary review={review} fileName={fileName} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({ discard: { minWidth: 110 } });

import { countDoubtful, withDatesConfirmed } from "@lobbycall/domain/imports/review";
import { LIMITS } from "@lobbycall/domain/limits";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DraftReview } from "../../hooks/imports/useDraftReview";
import { sizes } from "../../theme";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { review: DraftReview; fileName: string };

export function DraftSummary({ review: { draft, change, nameError }, fileName }: Props): ReactElement {
  const { t } = useTranslation();
  const count = countDoubtful(draft);
  const unsureDates = draft.events.filter(({ unconfirmedFields }) => unconfirmedFields.includes("date"));
  const found = t("imports.review.found", {
    legs: t("imports.review.legs", { count: draft.legs.length }),
    events: t("imports.review.events", { count: draft.events.length }),
    file: fileName,
  });
  return (
    <Column gap={sizes.cardGap} style={styles.summary}>
      <Note tone="primary" icon="sparkles" text={found}>
        <Text font="sub" color="body" style={styles.sub}>
          {count > 0 ? t("imports.review.doubtful", { count }) : t("imports.review.notSaved")}
        </Text>
        {unsureDates.length > 1 && (
          <Button
            kind="outline"
            size="small"
            label={t("imports.review.confirmDates")}
            onPress={() => change(withDatesConfirmed(draft), t("imports.review.datesConfirmed"))}
          />
        )}
      </Note>
      <TextField
        alone
        label={t("fields.name")}
        value={draft.name}
        maxLength={LIMITS.name}
        error={nameError}
        onChangeText={(name) => change({ ...draft, name })}
      />
      {draft.legs.length === 0 && <Note text={t("imports.review.empty")} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: 4, paddingHorizontal: sizes.margin, paddingBottom: sizes.cardGap },
  sub: { marginTop: -6 },
});

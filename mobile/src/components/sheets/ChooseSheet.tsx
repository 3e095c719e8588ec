import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../hooks/form/useLeaveGuard";
import type { SheetReading } from "../../hooks/sheets/useSheetReading";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { TextField } from "../ui/Field";
import { NavHeader } from "../ui/Header";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";

type Props = { reading: SheetReading };

export function ChooseSheet({ reading: { busy, error, kept, ...reading } }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const hasRows = text.trim() !== "";
  useLeaveGuard(hasRows);

  const footer = (
    <>
      <Note tone="danger" text={error} />
      {hasRows && (
        <Button
          kind="primary"
          size="large"
          label={t("imports.sheet.readPasted")}
          busy={busy}
          onPress={() => reading.paste(text)}
        />
      )}
      <Button
        kind={hasRows ? "link" : "primary"}
        size="large"
        icon="folder-open-outline"
        label={t("imports.sheet.choose")}
        busy={busy && !hasRows}
        onPress={reading.pick}
      />
    </>
  );
  const backToReview = kept.review ? () => reading.setStep("review") : undefined;
  return (
    <Screen header={<NavHeader title={t("imports.sheet.title")} onLeave={backToReview} />} footer={footer}>
      {kept.review && <Note tone="primary" text={t("imports.sheet.chooseAgain")} />}
      <EmptyState picture="grid" title={t("imports.sheet.intro")} text={t("imports.sheet.introText")}>
        <Text font="caption" align="center">
          {t("imports.sheet.limits")}
        </Text>
      </EmptyState>
      <TextField
        alone
        multiline
        numberOfLines={4}
        label={t("imports.sheet.paste")}
        hint={t("imports.sheet.pasteHint")}
        value={text}
        autoCorrect={false}
        autoCapitalize="none"
        onChangeText={setText}
      />
    </Screen>
  );
}

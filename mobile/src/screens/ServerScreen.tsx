import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "../components/account/Intro";
import { Button } from "../components/ui/Button";
import { PickerField, TextField } from "../components/ui/Field";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { useServerChoice } from "../hooks/account/useServerChoice";
import type { ScreenProps } from "../types/navigation";

/** A phone names its team's server, or agrees to the one that an invite names. */
export function ServerScreen({ route: { params } }: ScreenProps<"Server">): ReactElement {
  const { t } = useTranslation();
  const { text, setText, isPlain, submit, error, busy } = useServerChoice(params);
  const field = { alone: true, label: t("account.server.address"), value: text, error };
  return (
    <Screen
      header={<NavHeader leave="cancel" />}
      footer={
        <Button kind="primary" size="large" label={t("account.server.use")} busy={busy} onPress={submit} />
      }
    >
      {params?.address ? (
        <>
          <Intro icon="server" title={t("account.server.askTitle")} text={t("account.server.askText")} />
          <PickerField {...field} />
        </>
      ) : (
        <>
          <Intro icon="server" title={t("account.server.title")} text={t("account.server.text")} />
          <TextField
            {...field}
            autoFocus
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onChangeText={setText}
            onSubmitEditing={submit}
          />
        </>
      )}
      {isPlain && <Note tone="unconfirmed" text={t("account.server.unencrypted")} />}
    </Screen>
  );
}

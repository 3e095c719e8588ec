import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "../components/account/Intro";
import { Button } from "../components/ui/Button";
import { TextField } from "../components/ui/Field";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useJoin } from "../hooks/crew/useJoin";
import type { ScreenProps } from "../types/navigation";

export function JoinScreen(props: ScreenProps<"Join">): ReactElement {
  const { t } = useTranslation();
  const { text, setText, join, isPassingThrough } = useJoin(props);
  const submit = () => join.run(text);
  if (isPassingThrough) return <Screen />;
  return (
    <Screen
      header={<NavHeader />}
      footer={
        <Button
          kind="primary"
          size="large"
          label={t("account.join.submit")}
          busy={join.busy}
          onPress={submit}
        />
      }
    >
      <Intro icon="key" title={t("account.join.title")} text={t("account.join.text")} />
      <TextField
        alone
        label={t("crew.inviteCode")}
        autoFocus={!props.route.params?.code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        value={text}
        onChangeText={setText}
        onChange={join.clearError}
        onSubmitEditing={submit}
        error={join.error}
      />
    </Screen>
  );
}

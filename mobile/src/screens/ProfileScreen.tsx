import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "../components/account/Intro";
import { LanguageRow } from "../components/account/LanguageRow";
import { Button } from "../components/ui/Button";
import { TextField } from "../components/ui/Field";
import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { Screen } from "../components/ui/Screen";
import { useProfileForm } from "../hooks/account/useProfileForm";
import { useActions } from "../hooks/app/useActions";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useActions();
  const { isOnboarding, name, setName, save, error } = useProfileForm();
  const header = isOnboarding ? (
    <NavHeader leave="cancel" onLeave={signOut} />
  ) : (
    <NavHeader title={t("account.profile.title")} />
  );
  const label = t(isOnboarding ? "account.profile.continue" : "common.save");
  return (
    <Screen
      header={header}
      footer={<Button kind="primary" size="large" label={label} busy={save.busy} onPress={save.run} />}
    >
      {isOnboarding && (
        <Intro icon="person" title={t("account.profile.welcome")} text={t("account.profile.why")} />
      )}
      <TextField
        alone
        label={t("account.profile.name")}
        hint={isOnboarding ? null : t("account.profile.why")}
        autoFocus={isOnboarding}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        onChangeText={setName}
        onChange={save.clearError}
        onSubmitEditing={() => save.run()}
        error={error}
      />
      <Group>
        <LanguageRow />
      </Group>
    </Screen>
  );
}

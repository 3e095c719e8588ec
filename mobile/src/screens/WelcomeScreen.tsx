import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppleSignIn } from "../components/account/AppleSignIn";
import { EmailSignIn } from "../components/account/EmailSignIn";
import { WelcomeHeader } from "../components/account/WelcomeHeader";
import { ExpiredSessionNote, PendingInviteNote } from "../components/account/WelcomeNotes";
import { WelcomePitch } from "../components/account/WelcomePitch";
import { Button } from "../components/ui/Button";
import { Screen } from "../components/ui/Screen";
import { apple } from "../device/apple";
import { isWebPage } from "../device/build";
import { usePrivacyPolicy } from "../hooks/account/usePrivacyPolicy";
import { useServerUrl } from "../hooks/account/useServerUrl";
import { useAppState } from "../hooks/app/useAppState";
import type { ScreenProps } from "../types/navigation";
import { serverName } from "../utils/serverAddress";

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { t } = useTranslation();
  const name = serverName(useServerUrl());
  const openPolicy = usePrivacyPolicy();
  // The field offers the address of a session that has ended, but not once its account is deleted.
  const lastUserId = useAppState(({ me }) => me?.user.id);
  const chooseServer = () => navigation.navigate("Server");
  return (
    <Screen header={<WelcomeHeader />}>
      <WelcomePitch />
      <ExpiredSessionNote />
      <PendingInviteNote />
      {name ? (
        <>
          <EmailSignIn key={lastUserId} />
          {apple && <AppleSignIn apple={apple} />}
          {!isWebPage && (
            <Button
              kind="link"
              size="small"
              icon="server-outline"
              label={t("account.welcome.server", { name })}
              onPress={chooseServer}
            />
          )}
        </>
      ) : (
        <Button
          kind="primary"
          size="large"
          label={t("account.welcome.chooseServer")}
          onPress={chooseServer}
        />
      )}
      {openPolicy && <Button kind="link" size="small" label={t("settings.privacy")} onPress={openPolicy} />}
    </Screen>
  );
}

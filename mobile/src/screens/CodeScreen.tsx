import { type ReactElement, useEffect, useId } from "react";
import { useTranslation } from "react-i18next";

import { CodeBoxes } from "../components/account/CodeBoxes";
import { Intro } from "../components/account/Intro";
import { Button } from "../components/ui/Button";
import { FieldError } from "../components/ui/Field";
import { NavHeader } from "../components/ui/Header";
import { Row } from "../components/ui/Layout";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { Text } from "../components/ui/Text";
import { useCodeEntry } from "../hooks/account/useCodeEntry";
import { useGoBack } from "../hooks/ui/useGoBack";
import type { ScreenProps } from "../types/navigation";
import { CODE_LENGTH } from "../utils/signInCode";

export function CodeScreen({ route }: ScreenProps<"Code">): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const errorId = useId();
  // On the web, an address typed by hand may lack it.
  const email = route.params?.email;
  useEffect(() => void (email || goBack()), [email, goBack]);
  const { digits, type, signIn, resend, secondsToResend } = useCodeEntry(email);
  return (
    <Screen header={<NavHeader />}>
      <Intro icon="mail-open" title={t("account.code.title")} text={t("account.code.text")}>
        <Text font="strong">{email}</Text>
      </Intro>
      <CodeBoxes digits={digits} onType={type} errorId={signIn.error ? errorId : undefined} />
      <FieldError id={errorId} message={signIn.error} />
      <Row spread wrap gap={0}>
        {secondsToResend > 0 ? (
          <Text font="sub">
            {t("account.code.wait", { seconds: String(secondsToResend).padStart(2, "0") })}
          </Text>
        ) : (
          <Button
            kind="link"
            size="large"
            label={t("account.code.resend")}
            busy={resend.busy}
            onPress={resend.run}
          />
        )}
        <Button kind="link" size="large" label={t("account.code.changeEmail")} onPress={goBack} />
      </Row>
      <Note tone="danger" text={resend.error} />
      {digits.length === CODE_LENGTH && (
        <Button
          kind="primary"
          size="large"
          label={t("account.code.signIn")}
          busy={signIn.busy}
          onPress={() => signIn.run(digits)}
        />
      )}
    </Screen>
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { ViewerNotice } from "./ViewerNotice";
import { Button } from "../ui/Button";
import { TextField } from "../ui/Field";

type Props = { wasWrong: boolean; onSubmit: (password: string) => void };

export function PasswordNotice({ wasWrong, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  const [tried, setTried] = useState("");

  function submit(): void {
    setTried(password);
    if (password) onSubmit(password);
  }

  return (
    <ViewerNotice
      picture="lock-closed"
      title={t("documents.viewer.locked")}
      text={t("documents.viewer.lockedText")}
    >
      <TextField
        alone
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        returnKeyType="go"
        label={t("documents.viewer.password")}
        error={wasWrong && password === tried ? t("documents.viewer.wrongPassword") : null}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <Button kind="primary" label={t("documents.viewer.unlock")} disabled={!password} onPress={submit} />
    </ViewerNotice>
  );
}

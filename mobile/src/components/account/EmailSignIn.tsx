import { emailInput } from "@lobbycall/domain/inputs/fields";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmailField } from "./EmailField";
import { useAppState } from "../../hooks/app/useAppState";
import { useBackend } from "../../hooks/app/useBackend";
import { useFormat } from "../../hooks/app/useFormat";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";

export function EmailSignIn(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auth } = useBackend();
  const { locale } = useFormat();
  const [text, setText] = useState(useAppState((state) => state.me?.user.email ?? ""));
  const send = useTask(async () => {
    const email = parseOrRefuse(emailInput, text);
    await auth.requestCode({ email, locale });
    navigation.navigate("Code", { email });
  });
  return (
    <>
      <EmailField testID="sign-in-email" value={text} onChangeText={setText} task={send} />
      <Button
        testID="sign-in-send"
        kind="primary"
        size="large"
        label={t("account.welcome.send")}
        busy={send.busy}
        onPress={send.run}
      />
    </>
  );
}

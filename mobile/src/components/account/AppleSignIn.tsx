import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { apple as appleOfDevice } from "../../device/apple";
import { useServerInfo } from "../../hooks/account/useServerInfo";
import { useActions } from "../../hooks/app/useActions";
import { useFormat } from "../../hooks/app/useFormat";
import { useTask } from "../../hooks/ui/useTask";
import { colors } from "../../theme";
import { FieldError } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { apple: NonNullable<typeof appleOfDevice> };

/** Shows only where the device offers it and the server's operator has switched it on. */
export function AppleSignIn({ apple }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { signInWithApple } = useActions();
  const isSwitchedOn = useServerInfo()?.appleSignIn;
  const [isAvailable, setAvailable] = useState(false);
  useEffect(() => void apple.isAvailable().then(setAvailable), [apple]);
  const signIn = useTask(async () => {
    const identity = await apple.askForIdentity();
    if (identity) await signInWithApple({ ...identity, locale });
  });

  if (!isAvailable || !isSwitchedOn) return null;
  return (
    <>
      <Row>
        <View style={styles.rule} />
        <Text font="caption">{t("account.welcome.or")}</Text>
        <View style={styles.rule} />
      </Row>
      <apple.Button onPress={() => signIn.run()} />
      <FieldError message={signIn.error} />
    </>
  );
}

const styles = StyleSheet.create({ rule: { flex: 1, height: 1, backgroundColor: colors.border } });

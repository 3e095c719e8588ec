import type { AppleSessionInput } from "@lobbycall/domain/inputs/user";
import { LIMITS } from "@lobbycall/domain/limits";
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { radii } from "../theme";
import { useScheme } from "../theme/scheme";

/** Null when the person cancels. */
async function askForIdentity(): Promise<AppleSessionInput | null> {
  const nonce = randomUUID();
  const credential = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    // The token carries this as it is. Our server takes the token only from whoever knows what was hashed.
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
  }).catch((error: { code?: string }) =>
    error.code === "ERR_REQUEST_CANCELED" ? null : Promise.reject(error),
  );
  if (!credential?.identityToken) return null;
  const { identityToken, authorizationCode, fullName } = credential;
  return {
    identityToken,
    nonce,
    authorizationCode: authorizationCode ?? undefined,
    displayName: fullName && formatFullName(fullName).slice(0, LIMITS.name),
  };
}

/** Apple requires its own button. */
function Button({ onPress }: { onPress: () => void }): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  const scheme = useScheme();
  return (
    <AppleAuthenticationButton
      testID="sign-in-apple"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={scheme === "dark" ? WHITE : BLACK}
      cornerRadius={radii.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: "100%", height: 56 } });

const signInWithApple = { isAvailable: isAvailableAsync, askForIdentity, Button };

/** Null on the web. */
export const apple: typeof signInWithApple | null = signInWithApple;

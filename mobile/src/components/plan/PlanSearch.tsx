import { type ReactElement, startTransition, useOptimistic } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { TextField } from "../ui/Field";
import { IconButton } from "../ui/IconButton";

type Props = { search: string; onChange: (search: string) => void; onFocus: () => void };

/** A typed letter draws only this field, and the list follows it. */
export function PlanSearch({ search, onChange, onFocus }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useOptimistic(search);
  const type = (text: string) =>
    startTransition(() => {
      setTyped(text);
      onChange(text);
    });

  return (
    <TextField
      alone
      role="searchbox"
      label={t("editor.plan.search")}
      placeholder={t("editor.plan.searchExample")}
      value={typed}
      onChangeText={type}
      onFocus={onFocus}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      accessory={
        typed !== "" && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t("editor.plan.clearSearch")}
            onPress={() => type("")}
          />
        )
      }
      style={styles.search}
    />
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 5, flexBasis: 220, maxWidth: "100%" } });

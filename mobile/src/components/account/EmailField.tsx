import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { useTask } from "../../hooks/ui/useTask";
import { TextField } from "../ui/Field";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & {
  /** What the address is for. Enter starts it, and its failure stands beside the field. */
  task: ReturnType<typeof useTask<[]>>;
};

export function EmailField({ task, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      alone
      label={t("account.email")}
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onChange={task.clearError}
      onSubmitEditing={() => task.run()}
      error={task.error}
      {...props}
    />
  );
}

import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";

const MORE_AT_A_TIME = 30;

/** The beginning of a list that may be very long, and the button that shows more of it. */
export function useFirstFew<T>(all: T[], atFirst: number): [shown: T[], more: ReactElement | null] {
  const { t } = useTranslation();
  const [length, setLength] = useState(atFirst);
  const count = Math.min(all.length - length, MORE_AT_A_TIME);
  const more = (
    <Button
      kind="link"
      size="small"
      label={t("changes.moreEvents", { count })}
      onPress={() => setLength(length + count)}
    />
  );
  return [all.slice(0, length), count > 0 ? more : null];
}

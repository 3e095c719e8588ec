import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { toggled } from "../../utils/toggled";
import { Column, Row } from "../ui/Layout";
import { Pill } from "../ui/Pill";
import { Text } from "../ui/Text";

type Props = { tickable: string[]; ticked?: string[]; onChange: (ticked: string[]) => void };

/** The titles and names that stay off the venue's sheet until someone who knows what they mean lets them on. */
export function VenueTexts({ tickable, ticked = [], onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (tickable.length === 0) return null;
  return (
    <Column gap={6}>
      <Text font="sub">{t("daySheet.tickable")}</Text>
      <Row wrap gap={6}>
        {tickable.map((text) => (
          <Pill
            key={text}
            wraps
            role="checkbox"
            label={text}
            icon={ticked.includes(text) ? "checkmark" : "add"}
            selected={ticked.includes(text)}
            onPress={() => onChange(toggled(ticked, text))}
          />
        ))}
      </Row>
    </Column>
  );
}

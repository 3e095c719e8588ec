import type { Period } from "@lobbycall/domain/schemas/user";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFormat } from "../../hooks/app/useFormat";
import { colors, sizes } from "../../theme";
import type { PlanOffer } from "../../types/billing";
import { priceText } from "../../utils/price";
import { Card } from "../ui/Card";
import { ChoiceRow } from "../ui/ChoiceRow";
import { Group } from "../ui/Group";
import { Column, Row } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

const PERIODS = ["yearly", "monthly"] as const;

type Props = { offers: PlanOffer[]; value: Period; onChange: (period: Period) => void };

/** Without offers it only names the plans, since there is nothing to choose. */
export function PeriodChoice({ offers, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const monthly = offers.find(({ period }) => period === "monthly");
  const wordsOf = (period: Period) => ({
    title: t(`plans.${period}.title`),
    sub: t(`plans.${period}.billed`),
  });

  if (offers.length === 0) {
    return (
      <Group>
        {PERIODS.map((period) => (
          <ListRow key={period} icon="calendar-outline" {...wordsOf(period)} />
        ))}
      </Group>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t("plans.period")} gap={sizes.cardGap}>
      {offers.map((offer) => (
        <Card flush key={offer.period} style={offer.period === value && styles.chosen}>
          <ChoiceRow
            role="radio"
            checked={offer.period === value}
            {...wordsOf(offer.period)}
            {...(monthly && offer !== monthly && { sub: <Saving yearly={offer} monthly={monthly} /> })}
            trailing={<Text font="h3">{priceText(offer, locale)}</Text>}
            onPress={() => onChange(offer.period)}
          />
        </Card>
      ))}
    </Column>
  );
}

function Saving({ yearly, monthly }: Record<Period, PlanOffer>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const price = yearly.price / 12;
  const percent = Math.floor(100 - (100 * price) / monthly.price);
  return (
    <Row wrap gap={6}>
      <Text font="sub">{t("plans.perMonth", { price: priceText({ ...yearly, price }, locale) })}</Text>
      {percent > 0 && <Tag tone="saved" label={t("plans.saving", { percent })} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
});

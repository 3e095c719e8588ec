import { LIMITS } from "@lobbycall/domain/limits";
import { format as formatInstant } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useMe } from "../../hooks/account/useMe";
import { useFormat } from "../../hooks/app/useFormat";
import { usePlan } from "../../hooks/plans/usePlan";
import { Column } from "../ui/Layout";
import { Logo } from "../ui/Logo";
import { Text } from "../ui/Text";

type Props = { wantsAi: boolean };

/** The current plan, and what it stood in the way of. */
export function PlanStatus({ wantsAi }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { expiresAt } = useMe().entitlement;
  const plan = usePlan();

  function describePlan(): string {
    if (plan.name === "free")
      return t("plans.status.free", { used: plan.toursUsed, limit: LIMITS.freeTours });
    if (plan.name === "legacy_paid")
      return t(plan.mayUseAi ? "plans.status.legacy" : "plans.status.legacyWithoutAi");
    if (!expiresAt) return t("plans.status.premium");
    return t("plans.status.premiumUntil", { date: format.fullDate(formatInstant(expiresAt, "yyyy-MM-dd")) });
  }

  function describeNeed(): string | null {
    if (wantsAi && !plan.mayUseAi) return t("plans.status.needsAi");
    if (plan.hasTourSlot) return null;
    return t(plan.toursUsed > LIMITS.freeTours ? "plans.status.overLimit" : "plans.status.needsSlot");
  }

  return (
    <Column gap={6} style={styles.status}>
      <Logo size={80} />
      <Text font="h1" align="center" heading={1}>
        {t("plans.title")}
      </Text>
      <Text align="center" aria-live="polite">
        {[describePlan(), describeNeed()].filter(Boolean).join("\n")}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ status: { alignItems: "center", paddingVertical: 8 } });

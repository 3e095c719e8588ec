import type { Period } from "@lobbycall/domain/schemas/user";
import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { createBilling } from "../../services/billing";
import type { Billing } from "../../types/billing";
import { errorText } from "../../utils/errorText";
import { useMe } from "../account/useMe";
import { useActions } from "../app/useActions";
import { useAppState } from "../app/useAppState";
import { useTask } from "../ui/useTask";

type Outcome = Awaited<ReturnType<Billing["purchase" | "restore"]>>;

export function usePaywall() {
  const { t } = useTranslation();
  const userId = useMe().user.id;
  const { refresh } = useActions();
  const connection = useAppState((state) => state.connection);
  const billing = useMemo(() => createBilling?.(userId, connection), [userId, connection]);
  const [period, setPeriod] = useState<Period>("yearly");
  const [outcome, setOutcome] = useState<Outcome>();

  const shop = useQuery({
    queryKey: ["billing", userId],
    queryFn: async () => ({ offers: await billing?.getPlans(), held: await billing?.getEntitlement() }),
  });

  const deal = useTask(async (kind: "purchase" | "restore") => {
    setOutcome(undefined);
    const result = await (kind === "purchase" ? billing?.purchase(period) : billing?.restore());
    await Promise.all([refresh(), shop.refetch()]);
    setOutcome(result);
  });

  return {
    sells: billing !== undefined,
    offers: shop.data?.offers ?? [],
    offersError: shop.error && errorText(t, shop.error),
    reloadOffers: () => shop.refetch(),
    holdsSubscription: shop.data?.held?.plan === "premium",
    period,
    setPeriod,
    deal,
    /** Someone who has cancelled needs no telling. */
    outcome: outcome === "cancelled" ? undefined : outcome,
  };
}

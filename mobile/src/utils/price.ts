import type { Locale } from "@lobbycall/domain/schemas/user";

import type { PlanOffer } from "../types/billing";

export function priceText({ price, currency }: Omit<PlanOffer, "period">, locale: Locale): string {
  return new Intl.NumberFormat(locale, { style: "currency", currency }).format(price);
}

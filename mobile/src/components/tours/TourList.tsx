import { compareText } from "@lobbycall/domain/day/order";
import { LIMITS } from "@lobbycall/domain/limits";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CurrentTourCard } from "./CurrentTourCard";
import { TourRow } from "./TourRow";
import { usePlan } from "../../hooks/plans/usePlan";
import { useToday } from "../../hooks/today/useToday";
import { useCurrentTour } from "../../hooks/tours/useCurrentTour";
import { Group } from "../ui/Group";
import { SectionTitle } from "../ui/SectionTitle";

const AFTER_ALL_DATES = "9999";

type Props = { tours: Tour[] };

export function TourList({ tours }: Props): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const current = useCurrentTour();
  const today = useToday(current?.id);
  const byDate = [...tours].sort((a, b) =>
    compareText(a.startDate ?? AFTER_ALL_DATES, b.startDate ?? AFTER_ALL_DATES),
  );
  const active = byDate.filter(({ status }) => status === "active");
  const archived = byDate.filter(({ status }) => status === "archived").reverse();
  const showsUsage = plan.name === "free" && plan.toursUsed > 0;

  const rows = (listed: Tour[]) =>
    listed.length > 0 && (
      <Group>
        {listed.map((tour) => (
          <TourRow key={tour.id} tour={tour} today={today} />
        ))}
      </Group>
    );

  return (
    <>
      {active.length > 0 && (
        <SectionTitle
          title={t("tours.active")}
          aside={showsUsage ? t("tours.used", { used: plan.toursUsed, limit: LIMITS.freeTours }) : null}
        />
      )}
      {current?.status === "active" && <CurrentTourCard tour={current} today={today} />}
      {rows(active.filter(({ id }) => id !== current?.id))}
      {archived.length > 0 && <SectionTitle title={t("tours.archived")} />}
      {rows(archived)}
    </>
  );
}

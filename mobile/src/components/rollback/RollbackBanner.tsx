import type { Rollback } from "@lobbycall/domain/rollback/rollback";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { RollbackSheet } from "./RollbackSheet";
import { useAppState } from "../../hooks/app/useAppState";
import { useLosses } from "../../hooks/rollback/useLosses";
import { Banner } from "../sync/Banner";

/** Stays until what a restore took is put right or discarded. The tour on show comes first. */
export function RollbackBanner({ tourId = "" }: { tourId?: string }): ReactElement | null {
  const rollback = useAppState(({ rollbacks }) => rollbacks[tourId] ?? Object.values(rollbacks)[0]);
  return rollback ? <WentBack key={rollback.tour.id} rollback={rollback} /> : null;
}

function WentBack({ rollback }: { rollback: Rollback }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const losses = useLosses(rollback);
  const { count, time, isTourGone } = losses;
  if (count === 0 && !isTourGone) return null;
  return (
    <>
      <Banner
        testID="rollback-banner"
        icon="arrow-undo"
        state={t("rollback.banner", { tour: rollback.tour.name, time })}
        concerns={count > 0 ? [t("rollback.differences", { count })] : []}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RollbackSheet losses={losses} onClose={() => setIsOpen(false)} />}
    </>
  );
}

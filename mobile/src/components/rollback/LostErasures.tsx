import type { LostErasure } from "@lobbycall/domain/rollback/erasures";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useErase } from "../../hooks/changes/useErase";
import type { Losses } from "../../hooks/rollback/useLosses";
import { joined } from "../../utils/eventText";
import { fieldLabel } from "../../utils/fieldText";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";

function ErasureRow({ erasure, losses }: { erasure: LostErasure; losses: Losses }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { eventId, eventDate, field } = erasure;
  const erase = useErase(losses.rollback.tour.id, eventId, () => {});
  const event = losses.copy?.events.find(({ id }) => id === eventId);
  // Erasing spares an event's present value, and the restore may have made the erased one present again.
  const mustWait = losses.toSend.some(({ id }) => id === eventId) || (!!event && !field);
  const eraseAgain = () => erase.run(event && field ? { field } : {});
  return (
    <>
      <ListRow
        icon="eye"
        title={event?.title ?? t("rollback.erased.deletedEvent")}
        sub={joined([
          format.day(eventDate),
          field && fieldLabel(t, field),
          mustWait && t("rollback.erased.wait"),
        ])}
        actions={
          !mustWait && (
            <Button size="small" label={t("rollback.erased.again")} busy={erase.busy} onPress={eraseAgain} />
          )
        }
      />
      <Note tone="danger" text={erase.error} />
    </>
  );
}

/** What a planner had erased from the history, and a restore has brought back. */
export function LostErasures({ losses }: { losses: Losses }): ReactElement | null {
  const { t } = useTranslation();
  if (losses.erasures.length === 0) return null;
  return (
    <>
      <SectionTitle title={t("rollback.erased.title")} />
      <Note tone="danger" text={t("rollback.erased.text")} />
      <Group>
        {losses.erasures.map((erasure) => (
          <ErasureRow key={erasure.eventId + erasure.field} erasure={erasure} losses={losses} />
        ))}
      </Group>
    </>
  );
}

import type { Tour } from "@lobbycall/domain/schemas/tour";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useHandOver } from "../../hooks/crew/useHandOver";
import { useTourCopy } from "../../hooks/tours/useTourCopy";
import { inCrewOrder } from "../../utils/crewOrder";
import { NoTour } from "../today/NoTour";
import { Avatar } from "../ui/Avatar";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { tour: Tour };

/** A tour that would go with my account, and the way to save it. */
export function OwnedTourRow({ tour }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  if (tour.memberCount === 1) return <ListRow title={tour.name} sub={t("settings.deletion.onlyYou")} />;
  const handOver = (
    <Button
      size="small"
      label={t("crew.handOver.short")}
      aria-label={t("settings.deletion.handOverTour", { tour: tour.name })}
      onPress={() => setChoosing(true)}
    />
  );
  return (
    <>
      <ListRow title={tour.name} sub={t("crew.members", { count: tour.memberCount })} actions={handOver} />
      {isChoosing && <HeirSheet tour={tour} onClose={() => setChoosing(false)} />}
    </>
  );
}

function HeirSheet({ tour, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const copy = useTourCopy(tour.id);
  const handOver = useHandOver(tour.id, onClose);
  const heirs = inCrewOrder(copy?.members ?? []).filter(
    ({ role, status }) => status === "active" && role !== "owner",
  );
  return (
    <Sheet
      title={t("settings.deletion.chooseHeir")}
      sub={tour.name}
      onClose={onClose}
      footer={<Note tone="danger" text={handOver.error} />}
    >
      {copy ? (
        <Group>
          {heirs.map((heir) => (
            <ListRow
              key={heir.userId}
              leading={<Avatar name={format.person(heir)} />}
              title={format.person(heir)}
              sub={t(`common.roles.${heir.role}`)}
              disabled={handOver.busy}
              onPress={() => handOver.run(heir)}
            />
          ))}
        </Group>
      ) : (
        <NoTour />
      )}
    </Sheet>
  );
}

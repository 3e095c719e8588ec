import { may } from "@lobbycall/domain/access/permissions";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";

import { CrewMap } from "./CrewMap";
import { ShareCard } from "./ShareCard";
import { usePositions } from "../../hooks/location/usePositions";

type Props = { copy: TourCopy };

export function CrewLocations({ copy }: Props): ReactElement {
  const { id, role } = copy.tour;
  const { positions } = usePositions(id);
  return (
    <>
      <ShareCard key={id} tourId={id} />
      {may(role, "seePositions") && positions.length > 0 && <CrewMap copy={copy} positions={positions} />}
    </>
  );
}

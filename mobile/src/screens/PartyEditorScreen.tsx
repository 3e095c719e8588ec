import { mayNow } from "@lobbycall/domain/access/permissions";
import type { PartyFields } from "@lobbycall/domain/inputs/party";
import { crewIdsOf } from "@lobbycall/domain/parties/roster";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";

import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { PartyForm } from "../components/parties/PartyForm";
import { useOpened } from "../hooks/form/useOpened";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps, StackRoutes } from "../types/navigation";

function partyToEdit(
  copy: TourCopy,
  { partyId, people = "" }: StackRoutes["PartyEditor"],
): PartyFields | undefined {
  if (partyId) return copy.parties.find(({ id }) => id === partyId);
  return { name: "", userIds: [...crewIdsOf(copy.members)].filter((id) => people.includes(id)) };
}

export function PartyEditorScreen({ route: { params } }: ScreenProps<"PartyEditor">): ReactElement {
  const copy = useTourCopy(params.tourId);
  const isAllowed = copy && mayNow(copy.tour, "plan");
  const opened = useOpened(isAllowed ? partyToEdit(copy, params) : undefined);

  if (copy && opened) return <PartyForm copy={copy} opened={opened} partyId={params.partyId} />;
  return copy && !isAllowed ? <NotEditable tour={copy.tour} /> : <MissingTour tourId={params.tourId} />;
}

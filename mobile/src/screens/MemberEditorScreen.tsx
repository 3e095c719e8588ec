import { mayEditDetails } from "@lobbycall/domain/crew/details";
import type { ReactElement } from "react";

import { MemberForm } from "../components/crew/MemberForm";
import { NotEditable } from "../components/form/NotEditable";
import { MissingTour } from "../components/MissingTour";
import { useMe } from "../hooks/account/useMe";
import { useTourCopy } from "../hooks/tours/useTourCopy";
import type { ScreenProps } from "../types/navigation";

export function MemberEditorScreen({ route }: ScreenProps<"MemberEditor">): ReactElement {
  const { tourId, userId } = route.params;
  const myId = useMe().user.id;
  const copy = useTourCopy(tourId);
  const member = copy?.members.find((one) => one.userId === userId);
  if (!copy || !member) return <MissingTour tourId={tourId} />;
  if (!mayEditDetails({ userId: myId, role: copy.tour.role }, userId))
    return <NotEditable tour={copy.tour} />;
  return <MemberForm key={userId} copy={copy} member={member} />;
}

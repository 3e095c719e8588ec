import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";

import { Reason } from "./Reason";
import { useCancellation } from "../../hooks/changes/useCancellation";

/** Cut short, since the event's page has all of it. */
export function WhyCancelled({ event }: { event: TourEvent }): ReactElement {
  return <Reason reason={useCancellation(event)?.reason} lines={2} />;
}

import { sightingOf } from "@lobbycall/domain/changes/feed";
import type { ChangeEntry } from "@lobbycall/domain/schemas/change";
import { type ReactElement, type ReactNode, useState } from "react";

import { ReaderOnOpening, useFeedReader } from "../../hooks/changes/useFeedReader";
import { useMarkSeen } from "../../hooks/changes/useMarkSeen";

type Props = { tourId: string; entries: ChangeEntry[]; children: ReactNode };

/** Marks an event's entries as seen, while its page goes on showing what was new. */
export function SeenOnOpening({ tourId, entries, children }: Props): ReactElement {
  const reader = useFeedReader(tourId);
  const [onOpening] = useState(reader);
  useMarkSeen(tourId, sightingOf(entries, reader));
  return <ReaderOnOpening value={onOpening}>{children}</ReaderOnOpening>;
}

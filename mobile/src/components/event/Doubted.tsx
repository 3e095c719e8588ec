import type { Flag, TourEvent } from "@lobbycall/domain/schemas/event";
import type { ComponentProps, ReactElement } from "react";

import { Row } from "../ui/Layout";
import { UnconfirmedTag } from "../ui/Tag";

type Props = ComponentProps<typeof Row> & { event: TourEvent; flags: Flag[] };

export function isDoubted(event: TourEvent, flags: Flag[]): boolean {
  return flags.some((flag) => event.unconfirmedFields.includes(flag));
}

/** A detail, followed by the Unconfirmed tag if any of these fields is flagged. */
export function Doubted({ event, flags, children, ...row }: Props): ReactElement {
  return (
    <Row wrap gap={6} {...row}>
      {children}
      {isDoubted(event, flags) && <UnconfirmedTag />}
    </Row>
  );
}

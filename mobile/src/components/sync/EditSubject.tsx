import type { ReactElement, ReactNode } from "react";

import { useFormat } from "../../hooks/app/useFormat";
import type { Subject } from "../../sync/editedKinds";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

type Props = { subject: Subject; what: string; children?: ReactNode };

/** The event, leg or tour that an edit is about. */
export function EditSubject({ subject: { title, date, type }, what, children }: Props): ReactElement {
  const format = useFormat();
  return (
    <Row gap={10}>
      {type ? <Disc {...EVENT_LOOKS[type]} /> : <Disc icon="map" />}
      <Column grow>
        {title !== "" && <Text font="h4">{title}</Text>}
        <Text font="sub">{date ? `${what} · ${format.day(date)}` : what}</Text>
      </Column>
      {children}
    </Row>
  );
}

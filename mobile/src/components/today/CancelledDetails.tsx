import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { RowSubject } from "./RowDetails";
import { rowTitle } from "../../utils/dayText";
import { ChangeTags } from "../changes/ChangeTags";
import { WhyCancelled } from "../changes/WhyCancelled";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** Names no place, since nobody is to go there. */
export function CancelledDetails({ kind, event }: RowSubject): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row wrap gap={6}>
        <Text font="h4" struck>
          {rowTitle(t, { kind, event })}
        </Text>
        <ChangeTags event={event} variant="row" />
      </Row>
      <WhyCancelled event={event} />
    </>
  );
}

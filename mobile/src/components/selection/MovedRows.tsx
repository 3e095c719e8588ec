import type { EventRevision } from "@lobbycall/domain/offers/plannedSave";
import { memo, type ReactElement } from "react";

import { useFormat } from "../../hooks/app/useFormat";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { moveText } from "../../utils/moveText";
import { OldAndNew } from "../changes/OldAndNew";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";

const ROWS_AT_FIRST = 20;

type Props = { revisions: EventRevision[] };

export const MovedRows = memo(function MovedRows({ revisions }: Props): ReactElement {
  const format = useFormat();
  const [shown, more] = useFirstFew(revisions, ROWS_AT_FIRST);
  return (
    <>
      {shown.length > 0 && (
        <Group>
          {shown.map(({ id, before, after }) => (
            <ListRow
              key={id}
              leading={<Disc {...EVENT_LOOKS[after.type]} />}
              title={after.title}
              sub={<OldAndNew font="label" {...moveText(format, before ?? after, after)} />}
            />
          ))}
        </Group>
      )}
      {more}
    </>
  );
});

import { fieldsWorthErasing } from "@lobbycall/domain/changes/erasing";
import { isRemoval } from "@lobbycall/domain/changes/feed";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { ChangeHistory } from "../../hooks/changes/useChangeHistory";
import { useErase } from "../../hooks/changes/useErase";
import { useEvent } from "../../hooks/event/useEvent";
import { fieldLabel } from "../../utils/fieldText";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { tourId: string; eventId: string; history: ChangeHistory };

/** A planner's way to take back what should never have been typed, such as a passport number. */
export function EraseHistory({ tourId, eventId, history }: Props): ReactElement {
  const { t } = useTranslation();
  const event = useEvent(tourId, eventId);
  const [isChoosing, setIsChoosing] = useState(false);
  const close = () => setIsChoosing(false);
  const erase = useErase(tourId, eventId, close);

  const hasMore = history.older === "available";
  const fields = event ? fieldsWorthErasing(event, history.entries, hasMore) : [];
  const isOffered = event ? fields.length > 0 : Boolean(history.entries.find(isRemoval)?.eventTitle);
  return (
    <>
      {!isChoosing && <Note tone="danger" text={erase.error} />}
      {isOffered && (
        <Button
          kind="link"
          color="danger"
          label={t(event ? "changes.erase.action" : "changes.erase.allAction")}
          busy={erase.busy}
          onPress={() => (event ? setIsChoosing(true) : erase.run({}))}
        />
      )}
      <Sheet
        visible={isChoosing}
        title={t("changes.erase.action")}
        sub={t("changes.erase.choose")}
        onClose={close}
      >
        <Group>
          {fields.map((field) => (
            <ListRow
              key={field}
              title={fieldLabel(t, field)}
              disabled={erase.busy}
              onPress={() => erase.run({ field })}
            />
          ))}
        </Group>
        <Note tone="danger" text={erase.error} />
      </Sheet>
    </>
  );
}

import { plannedLeg, withEvent, withMatch } from "@lobbycall/domain/review/corrections";
import { withCity, withLeg } from "@lobbycall/domain/review/days";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { idsOf, type OpenReview } from "../../hooks/review/useReview";
import { EventForm } from "../eventEditor/EventForm";
import { LegForm } from "../legEditor/LegForm";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Text } from "../ui/Text";

type Props = { review: OpenReview; editor: Exclude<NonNullable<OpenReview["editor"]>, { kind: "date" }> };

/** One of the usual editors, under the line that its leg or event came from. */
export function ReviewEditor({ review: { comparison, change, close }, editor }: Props): ReactElement {
  const { t } = useTranslation();
  const { newId } = useActions();
  const legs = comparison.legs.map(({ after }) => after);
  const frameOf = (source: string) => ({
    submitLabel: t("common.done"),
    onLeave: close,
    lead: (
      <Note icon="document-text-outline" text={t("imports.review.source")}>
        <Text selectable color="ink">
          {source}
        </Text>
      </Note>
    ),
  });

  if (editor.kind === "leg") {
    const { leg } = editor;
    return (
      <LegForm
        {...frameOf(leg.source)}
        heading={t("editor.leg.edit")}
        initial={plannedLeg(leg)}
        onSubmit={(fields) => change((draft) => withLeg(draft, leg, fields))}
      />
    );
  }
  if (editor.kind === "city") {
    const [{ row, after }] = editor.about;
    const timezone = legs.find(({ id }) => id === after.legId)?.timezone ?? after.timezone;
    return (
      <LegForm
        {...frameOf(row.source)}
        heading={t("imports.review.changeCity")}
        initial={{
          city: "",
          countryCode: "",
          timezone,
          startDate: row.date,
          endDate: row.date,
          sortIndex: legs.length,
        }}
        onSubmit={(fields) =>
          change(
            (draft) => withCity(draft, idsOf(editor.about), timezone, { ...fields, id: newId() }),
            t("imports.review.moved", { count: editor.about.length }),
          )
        }
      />
    );
  }

  const { row, before, after } = editor.verdict;
  function addAsNew(): void {
    change((draft) => withMatch(draft, row.id, null), t("imports.review.addAsNew"));
    close();
  }
  return (
    <EventForm
      {...frameOf(row.source)}
      heading={t("editor.event.edit")}
      initial={after}
      tour={{ ...comparison, legs, events: comparison.verdicts.map((verdict) => verdict.after) }}
      // A corrected title or time must not part the row from its event.
      onSubmit={(fields) =>
        change((draft) =>
          withEvent(before ? withMatch(draft, row.id, before.id) : draft, row.id, fields, after),
        )
      }
    >
      {before && <Button kind="outline" icon="add" label={t("imports.review.addAsNew")} onPress={addAsNew} />}
    </EventForm>
  );
}

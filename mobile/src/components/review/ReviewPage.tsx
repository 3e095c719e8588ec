import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CheckStep } from "./CheckStep";
import { DayDateSheet } from "./DayDateSheet";
import { LackingEvents } from "./LackingEvents";
import { ReviewEditor } from "./ReviewEditor";
import { ReviewList } from "./ReviewList";
import { ReviewSummary } from "./ReviewSummary";
import { UndoLine } from "./UndoLine";
import { UnreadLines } from "./UnreadLines";
import type { OpenReview } from "../../hooks/review/useReview";
import { Button } from "../ui/Button";
import { NavHeader } from "../ui/Header";
import { Note } from "../ui/Note";
import { Screen } from "../ui/Screen";

type Props = {
  review: OpenReview;
  /** A sheet is a version of the plan, so what it lacks is news. A booking's paper is not. */
  listsLacking?: boolean;
  /** The ways to save. */
  footer: ReactNode;
  onDiscard: () => unknown;
  /** Between the summary and the days. */
  children?: ReactNode;
};

/** Where every file ends before anything is saved, whether it was an import's or a spreadsheet. */
export function ReviewPage({
  review,
  listsLacking = false,
  footer,
  onDiscard,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, editor, step, checks } = review;
  if (editor && editor.kind !== "date") return <ReviewEditor review={review} editor={editor} />;

  const check = step !== null && checks[step];
  const header = (
    <NavHeader title={t("imports.review.title")}>
      <Button
        kind="link"
        size="large"
        color="danger"
        label={t("imports.discard.confirm")}
        onPress={onDiscard}
      />
    </NavHeader>
  );
  const actions = (
    <>
      <UndoLine undo={review.undo} />
      {footer}
    </>
  );
  const above = (
    <>
      <ReviewSummary review={review} listsLacking={listsLacking} />
      {!review.isStored && <Note tone="changed" text={t("imports.review.notKept")} />}
      {children}
      {draft.events.length === 0 && <Note text={t("imports.review.empty")} />}
    </>
  );
  const below = (
    <>
      {listsLacking && <LackingEvents review={review} />}
      <UnreadLines lines={draft.unreadLines} />
    </>
  );
  return (
    <>
      {check ? (
        <CheckStep key={check.key} review={review} check={check} step={step} />
      ) : (
        <Screen fixed header={header} footer={actions}>
          <ReviewList review={review} header={above} footer={below} />
        </Screen>
      )}
      {editor && <DayDateSheet review={review} date={editor.date} />}
    </>
  );
}

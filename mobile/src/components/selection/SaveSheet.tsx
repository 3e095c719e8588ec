import type { EventRevision } from "@lobbycall/domain/offers/plannedSave";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import { useOffers } from "../../hooks/offers/useOffers";
import { useReason } from "../../hooks/offers/useReason";
import { useUndoableSave } from "../../hooks/offers/useUndoableSave";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useQuickTask } from "../../hooks/ui/useTask";
import { OfferList } from "../offers/OfferList";
import { ReasonField } from "../offers/ReasonField";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

/** `copy` and `events` are as their author saw them on opening the sheet, so what others change meanwhile is not moved twice. */
export type SelectionProps = {
  copy: TourCopy;
  events: TourEvent[];
  /** The day that the first of them is shown under, from which a move or a copy counts. */
  firstDate: string;
  onSaved: () => void;
  onClose: () => void;
};

type Props = SelectionProps & {
  title: string;
  sub?: string;
  revisions: EventRevision[];
  /** The revisions do not yet follow the last key, so a tap on Save waits for those that do. */
  isBehind?: boolean;
  saveLabel: string;
  /** Bad news, for which the crew will want a reason. */
  destructive?: boolean;
  tall?: boolean;
  /** What to change. It stands above the warnings, and the children under them. */
  controls?: ReactNode;
  children?: ReactNode;
};

/** One change to the selected events: its warnings, its reason and its Save. */
export function SaveSheet(props: Props): ReactElement {
  const { copy, events, revisions, title, sub, saveLabel, destructive, tall, controls, children } = props;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reason = useReason();
  const saveNow = useUndoableSave();
  const offers = useOffers(
    useMemo(() => ({ copy, events: revisions, isSelection: true }), [copy, revisions]),
  );
  const task = useQuickTask(() => saveNow(offers.chosen, reason.terms).then(props.onSaved));
  const remarks = [...offers.warnings.map(({ key }) => key), ...[...offers.ticked].map(({ id }) => id)];
  const seenAtTap = useRef<string[] | null>(null);
  const save = () => (props.isBehind ? (seenAtTap.current = remarks) : task.run());
  useEffect(() => {
    const seen = seenAtTap.current;
    if (!seen || props.isBehind) return;
    seenAtTap.current = null;
    // A warning or an offer that came with the last key has to be read first.
    if (revisions.length > 0 && remarks.every((remark) => seen.includes(remark))) void task.run();
  });

  async function close() {
    const question = { ...t("common.unsaved", { returnObjects: true }), destructive: true };
    if (!reason.terms.reason || (await confirm(question))) props.onClose();
  }

  const footer = (
    <>
      <Note tone="danger" text={task.error} />
      <ReasonField reason={reason} events={events} members={copy.members} startsOpen={destructive} />
      <Button
        kind={destructive ? "danger" : "primary"}
        size="large"
        label={saveLabel}
        disabled={revisions.length === 0 && !props.isBehind}
        onPress={save}
      />
    </>
  );
  return (
    <Sheet title={title} sub={sub} tall={tall} footer={footer} onClose={close}>
      {controls}
      <OfferList state={offers} />
      {children}
    </Sheet>
  );
}

import { mayNow } from "@lobbycall/domain/access/permissions";
import { datedMark, readFormerFlight } from "@lobbycall/domain/documents/rebooking";
import { formerPassesOf } from "@lobbycall/domain/documents/shelf";
import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formerFlightText } from "./documentText";
import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useFormat } from "../../hooks/app/useFormat";
import { useShelf } from "../../hooks/documents/useShelf";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/Field";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

type Props = { event: TourEvent };

/** Asks a planner what becomes of the passes of a flight that was rebooked, until one of them has answered. */
export function FormerPasses({ event }: Props): ReactElement | null {
  const shelf = useShelf(event.tourId);
  const passes = shelf && mayNow(shelf.itinerary.tour, "plan") ? formerPassesOf(shelf, event.id) : [];
  return passes.length > 0 ? <Question event={event} passes={passes} /> : null;
}

function Question({ event, passes }: Props & { passes: TourDocument[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const backend = useBackend();
  const { refresh } = useActions();
  const marks = [...new Set(passes.flatMap((pass) => pass.formerFlightNumber ?? []))];
  const textOf = (mark: string) => formerFlightText(t, format, mark);
  const present = marks.some((mark) => readFormerFlight(mark).date) ? datedMark(event) : event.flightNumber;
  const words = {
    count: passes.length,
    flight: marks.map(textOf).join(", "),
    present: textOf(present ?? event.title),
  };

  const settle = useTask(async (change: (id: string) => Promise<unknown>) => {
    try {
      for (const { id } of passes) await change(id);
    } finally {
      await refresh();
    }
  });

  const replace = () =>
    navigation.navigate("Upload", { tourId: event.tourId, eventId: event.id, replace: "passes" });
  const keep = () => settle.run((id) => backend.documents.update(id, { formerFlightNumber: null }));

  async function remove(): Promise<void> {
    const isSure = await confirm({
      title: t("documents.rebooked.deleteTitle", words),
      text: t("documents.rebooked.deleteText"),
      confirm: t("common.delete"),
      destructive: true,
    });
    if (isSure) await settle.run((id) => backend.documents.delete(id));
  }

  const look = { kind: "outline", size: "small", grow: true, disabled: settle.busy } as const;
  return (
    <Note tone="changed" text={t("documents.rebooked.question", words)}>
      <Row wrap>
        <Button {...look} kind="primary" label={t("documents.rebooked.replace")} onPress={replace} />
        <Button {...look} label={t("documents.rebooked.keep")} onPress={keep} />
        <Button {...look} color="danger" label={t("documents.rebooked.remove")} onPress={remove} />
      </Row>
      <FieldError message={settle.error} />
    </Note>
  );
}

import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SAVE_LOOKS } from "./SaveMark";
import { useMissingCount } from "../../hooks/documents/useSavedFiles";
import { useMyDocuments } from "../../hooks/documents/useShelf";
import { Tag } from "../ui/Tag";

type Props = { event: TourEvent };

/** Shows once all my tickets and vouchers for the event are on the device. */
export function TicketSavedTag({ event }: Props): ReactElement | null {
  const { t } = useTranslation();
  const tickets = useMyDocuments(event).filter(
    ({ document }) => document.kind !== "other" && !document.formerFlightNumber,
  );
  const areSaved = useMissingCount(tickets.map(({ document }) => document)) === 0;
  if (!tickets[0] || !areSaved) return null;
  const label = t(tickets[0].document.kind === "ticket" ? "documents.ticketSaved" : "documents.voucherSaved");
  return <Tag {...SAVE_LOOKS.saved} label={label} />;
}

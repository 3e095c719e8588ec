import type { TourDocument } from "@lobbycall/domain/schemas/document";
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
  const tickets = useMyDocuments(event)
    .map(({ document }) => document)
    .filter(({ kind, formerFlightNumber }) => kind !== "other" && !formerFlightNumber);
  return tickets.length > 0 ? <OnceSaved tickets={tickets} /> : null;
}

function OnceSaved({ tickets }: { tickets: TourDocument[] }): ReactElement | null {
  const { t } = useTranslation();
  if (useMissingCount(tickets) > 0) return null;
  const label = t(tickets[0]?.kind === "ticket" ? "documents.ticketSaved" : "documents.voucherSaved");
  return <Tag {...SAVE_LOOKS.saved} label={label} />;
}

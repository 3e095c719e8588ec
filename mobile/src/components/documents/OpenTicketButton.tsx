import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formerFlightText } from "./documentText";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenDocument } from "../../hooks/documents/useOpenDocument";
import { useMyDocuments } from "../../hooks/documents/useShelf";
import { lookOf } from "../../theme/documentLooks";
import { Button } from "../ui/Button";

type Props = { event: TourEvent };

export function OpenTicketButton({ event }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const openDocument = useOpenDocument();
  const ticket = useMyDocuments(event).find(({ document }) => document.kind !== "other")?.document;
  if (!ticket) return null;
  if (ticket.formerFlightNumber) {
    const label = t("documents.rebooked.open", {
      flight: formerFlightText(t, format, ticket.formerFlightNumber),
    });
    return (
      <Button
        kind="outline"
        color="changed"
        icon="warning"
        label={label}
        onPress={() => openDocument(ticket)}
      />
    );
  }
  const label = t(ticket.kind === "ticket" ? "documents.openTicket" : "documents.openVoucher");
  return (
    <Button kind="primary" icon={lookOf(ticket).icon} label={label} onPress={() => openDocument(ticket)} />
  );
}

import { mayNow } from "@lobbycall/domain/access/permissions";
import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { compareText } from "@lobbycall/domain/day/order";
import { placesAround, suggestTicketName, unreachedHolder } from "@lobbycall/domain/documents/holders";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "./ChoiceField";
import { KeepTicketName } from "./KeepTicketName";
import { useFormat } from "../../hooks/app/useFormat";

type Props = {
  itinerary: Itinerary;
  details: DocumentDetails;
  fileName: string;
  /** Nobody has said yet whose it is, and someone should. */
  isOpen?: boolean;
  onChoose: (userId: string | null) => void;
};

export function HolderField({ itinerary, details, fileName, isOpen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, tour } = itinerary;
  const people = members
    .map((member) => ({
      id: member.userId,
      title: format.person(member),
      sub: t(`common.roles.${member.role}`),
    }))
    .sort((a, b) => compareText(a.title.toLowerCase(), b.title.toLowerCase()));
  const holder = members.find(({ userId }) => userId === details.forUserId);
  const mayName = holder && details.kind === "ticket" && mayNow(tour, "plan");
  const ticketName = mayName && suggestTicketName(fileName, holder, placesAround(itinerary, details));
  const doubt = isOpen ? "open" : unreachedHolder(itinerary, details) ? "unreached" : null;

  return (
    <ChoiceField
      label={t("documents.form.holder")}
      placeholder={isOpen ? t("documents.holder.choose") : format.personFor(tour.role)}
      unconfirmed={!!doubt}
      hint={doubt && t(`documents.holder.${doubt}`)}
      choices={[{ id: null, title: t("documents.form.noHolder") }, ...people]}
      chosenId={isOpen ? undefined : (details.forUserId ?? null)}
      onChoose={onChoose}
    >
      {!!ticketName && <KeepTicketName member={holder} ticketName={ticketName} />}
    </ChoiceField>
  );
}

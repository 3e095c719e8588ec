import { losesConnections } from "@lobbycall/domain/access/visibility";
import { NOBODY_ID, promoterIdsOf, withoutPerson } from "@lobbycall/domain/crew/nobody";
import type { Member, Role } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useTranslation } from "react-i18next";

import { joined } from "../../utils/eventText";
import { partyNames } from "../../utils/partyText";
import { useFormat } from "../app/useFormat";
import { useConfirm } from "../ui/useFeedback";

/** Asks before a change of role that takes someone off events or out of parties. With a `warning`, it asks before any. */
export function useConfirmRole({ events, parties, members }: TourCopy) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();

  return async (member: Member, role: Role, warning?: string): Promise<boolean> => {
    const { userId } = member;
    const promoterIds = promoterIdsOf(members);
    const lost = losesConnections(member.role, role)
      ? events.map((event) => event.connectedUserIds).filter((people) => people.includes(userId))
      : [];
    const orphans = lost.filter(
      (people) =>
        !people.includes(NOBODY_ID) && withoutPerson(people, userId, promoterIds).includes(NOBODY_ID),
    );
    const names =
      role === "promoter" && partyNames(parties.filter(({ userIds }) => userIds.includes(userId)));
    const text = joined(
      [
        warning,
        lost.length > 0 && t("crew.changeRole.text", { count: lost.length }),
        orphans.length > 0 && t("crew.changeRole.orphans", { count: orphans.length }),
        names && t("parties.leftByPromoter", { names }),
      ],
      " ",
    );
    const title = t("crew.changeRole.question", { name: format.person(member) });
    return text === "" || confirm({ title, text, confirm: t("crew.changeRole.action") });
  };
}

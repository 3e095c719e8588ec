import { emailInput } from "@lobbycall/domain/inputs/fields";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmRole } from "./useConfirmRole";
import { useCrewChanges } from "./useCrewChanges";
import { useLeaveGuard } from "../form/useLeaveGuard";
import { useTask } from "../ui/useTask";

export function useInviteForm(copy: TourCopy) {
  const { t } = useTranslation();
  const { invite } = useCrewChanges(copy.tour.id);
  const confirmRole = useConfirmRole(copy);
  const [lastRole, setLastRole] = useState<InvitedRole>("member");
  const [pickedRole, setRole] = useState<InvitedRole | null>(null);
  const [pickedPartyIds, setPartyIds] = useState<string[]>([]);
  const [way, setWay] = useState<"link" | "email">("link");
  const [address, setAddress] = useState("");
  const [sentTo, setSentTo] = useState<string[]>([]);
  const [linkCodes, setLinkCodes] = useState<Partial<Record<string, string>>>({});
  useLeaveGuard(address.trim() !== "");

  const typedEmail = way === "email" && emailInput.safeParse(address).data;
  const invited = copy.members.find(({ status, email }) => status === "invited" && email === typedEmail);
  const role = pickedRole ?? (invited && invited.role !== "owner" ? invited.role : lastRole);
  const parties = role === "promoter" ? [] : copy.parties;
  const partyIds = parties.map(({ id }) => id).filter((id) => pickedPartyIds.includes(id));
  const linkKey = [role, ...partyIds].join();

  const makeLink = useTask(async () => {
    const code = await invite({ role, partyIds });
    setLinkCodes((codes) => ({ ...codes, [linkKey]: code }));
  });

  const send = useTask(async () => {
    const email = parseOrRefuse(emailInput, address);
    if (invited && invited.role !== role) {
      const roles = { from: t(`common.roles.${invited.role}`), to: t(`common.roles.${role}`) };
      if (!(await confirmRole(invited, role, t("crew.invite.otherRole", roles)))) return;
    }
    await invite({ role, email, partyIds });
    setLastRole(pickedRole ?? lastRole);
    setRole((picked) => (picked === pickedRole ? null : picked));
    setSentTo((earlier) => [...new Set([email, ...earlier])]);
    // The next address may have been begun meanwhile.
    setAddress((typed) => (typed === address ? "" : typed));
  });

  return {
    role,
    setRole,
    parties,
    partyIds,
    setPartyIds,
    invited,
    way,
    setWay,
    address,
    setAddress,
    sentTo,
    linkCode: linkCodes[linkKey],
    makeLink,
    send,
  };
}

import { emailInput, parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import { useState } from "react";

import { useCrewChanges } from "./useCrewChanges";
import { useLeaveGuard } from "../form/useLeaveGuard";
import { useTask } from "../ui/useTask";

export function useInviteForm(tourId: string) {
  const { invite } = useCrewChanges(tourId);
  const [role, setRole] = useState<InvitedRole>("member");
  const [way, setWay] = useState<"link" | "email">("link");
  const [address, setAddress] = useState("");
  const [sentTo, setSentTo] = useState<string[]>([]);
  const [linkCodes, setLinkCodes] = useState<Partial<Record<InvitedRole, string>>>({});
  useLeaveGuard(address.trim() !== "");

  const makeLink = useTask(async () => {
    const code = await invite({ role });
    setLinkCodes((codes) => ({ ...codes, [role]: code }));
  });

  const send = useTask(async () => {
    const email = parseOrRefuse(emailInput, address);
    await invite({ role, email });
    setSentTo((earlier) => [...new Set([email, ...earlier])]);
    // The next address may have been begun meanwhile.
    setAddress((typed) => (typed === address ? "" : typed));
  });

  return {
    role,
    setRole,
    way,
    setWay,
    address,
    setAddress,
    sentTo,
    linkCode: linkCodes[role],
    makeLink,
    send,
  };
}

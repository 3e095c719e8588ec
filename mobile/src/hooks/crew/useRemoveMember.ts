import type { Member } from "@lobbycall/domain/schemas/member";
import { useTranslation } from "react-i18next";

import { useCrewChanges } from "./useCrewChanges";
import { useBackend } from "../app/useBackend";
import { useFormat } from "../app/useFormat";
import { useConfirm } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Asks first, and offers to revoke the links that they made, which would go on admitting people. */
export function useRemoveMember(member: Member, onRemoved: () => void) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { invites } = useBackend();
  const { remove } = useCrewChanges(member.tourId);
  const name = useFormat().person(member);

  return useTask(async () => {
    const open = await invites.list(member.tourId);
    const count = open.filter(({ madeBy, email }) => madeBy === member.userId && email === null).length;
    const chosen = { revokeLinks: true };
    const option = {
      label: t("crew.remove.revokeLinks", { count }),
      onChange: (isTicked: boolean) => void (chosen.revokeLinks = isTicked),
    };
    const isSure = await confirm({
      title: t("crew.remove.question", { name }),
      text: t("crew.remove.text"),
      option: count > 0 ? option : undefined,
      confirm: t("crew.remove.action"),
      destructive: true,
    });
    if (isSure) await remove(member, chosen).then(onRemoved);
  });
}

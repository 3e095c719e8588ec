import { mayNow } from "@lobbycall/domain/access/permissions";
import { comingEventsOf } from "@lobbycall/domain/parties/takeover";
import type { Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCrewChanges } from "./useCrewChanges";
import { joined } from "../../utils/eventText";
import { useBackend } from "../app/useBackend";
import { useFormat } from "../app/useFormat";
import { useNow } from "../app/useNow";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Asks first, and offers to revoke the links that they made, which would go on admitting people. */
export function useRemoveMember(copy: TourCopy, member: Member, onRemoved: () => void) {
  const { tourId, userId } = member;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation();
  const now = useNow();
  const { invites } = useBackend();
  const { remove } = useCrewChanges(tourId);
  const name = useFormat().person(member);

  return useTask(async () => {
    const theirs = (await invites.list(tourId)).filter(({ madeBy }) => madeBy === userId);
    const count = theirs.length;
    const emails = theirs.flatMap(({ email }) => email ?? []).join(", ");
    const chosen = { revokeLinks: true };
    const option = {
      label: t("crew.remove.revokeLinks", { count }),
      sub: emails ? t("crew.remove.inviteAgain", { emails }) : undefined,
      onChange: (isTicked: boolean) => void (chosen.revokeLinks = isTicked),
    };
    const coming =
      mayNow(copy.tour, "plan") && member.role !== "promoter" ? comingEventsOf(copy, userId, now).length : 0;
    const isSure = await confirm({
      title: t("crew.remove.question", { name }),
      text: joined(
        [t("crew.remove.text"), coming > 0 && t("parties.vacancy.warning", { count: coming })],
        " ",
      ),
      option: count > 0 ? option : undefined,
      confirm: t("crew.remove.action"),
      destructive: true,
    });
    if (!isSure) return;
    await remove(member, chosen);
    onRemoved();
    const action = {
      label: t("parties.takeover.replace.submit"),
      onPress: () => navigation.navigate("Replace", { tourId, userId }),
    };
    if (coming > 0) toast(t("parties.vacancy.named", { name, count: coming }), { action });
  });
}

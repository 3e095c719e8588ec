import { invitableRoles, may, mayNow } from "@lobbycall/domain/access/permissions";
import type { InvitedRole, Member } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MemberDetails } from "./MemberDetails";
import { RoleChoice } from "./RoleChoice";
import { useFormat } from "../../hooks/app/useFormat";
import { useConfirmRole } from "../../hooks/crew/useConfirmRole";
import { useCrewChanges } from "../../hooks/crew/useCrewChanges";
import { useHandOver } from "../../hooks/crew/useHandOver";
import { useRemoveMember } from "../../hooks/crew/useRemoveMember";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { joined } from "../../utils/eventText";
import { partyNames } from "../../utils/partyText";
import { ScheduleActions } from "../parties/ScheduleActions";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";
import { Sheet } from "../ui/Sheet";

type Props = { copy: TourCopy; member: Member; onClose: () => void };

/** Someone else on the tour. */
export function MemberSheet(props: Props): ReactElement {
  const { copy, member, onClose } = props;
  const { t } = useTranslation();
  const name = useFormat().person(member);
  const parties = copy.parties.filter(({ userIds }) => userIds.includes(member.userId));
  const sub = joined([
    member.job,
    partyNames(parties),
    member.status === "invited" ? t("crew.invited") : member.email,
  ]);
  return (
    <Sheet title={name} sub={sub} onClose={onClose}>
      <MemberDetails tour={copy.tour} member={member} />
      <ScheduleActions tour={copy.tour} member={member} onLeave={onClose} />
      {may(copy.tour.role, "manageCrew") && <OwnersActions {...props} />}
    </Sheet>
  );
}

function OwnersActions({ copy, member, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { tour } = copy;
  const confirmRole = useConfirmRole(copy);
  const toast = useToast();
  const changes = useCrewChanges(tour.id);
  const isInvited = member.status === "invited";
  const roles = invitableRoles(tour.role);

  const handOver = useHandOver(tour.id, onClose);
  const setRole = useTask(async (role: InvitedRole) => {
    if (await confirmRole(member, role)) await changes.setRole(member, role);
  });
  const inviteAgain = useTask(async () => {
    const { role, email } = member;
    if (role !== "owner") await changes.invite({ role, email });
    toast(t("crew.invite.sent", { email }));
  });
  const remove = useRemoveMember(copy, member, onClose);

  return (
    <>
      <RoleChoice roles={roles} value={member.role} onChange={setRole.run} busy={setRole.busy} />
      <Note tone="danger" text={setRole.error ?? inviteAgain.error ?? remove.error ?? handOver.error} />
      {isInvited && mayNow(tour, "invite") && (
        <Button
          kind="outline"
          icon="mail-outline"
          label={t("crew.invite.again")}
          busy={inviteAgain.busy}
          onPress={inviteAgain.run}
        />
      )}
      {!isInvited && (
        <Button
          kind="outline"
          icon="swap-horizontal"
          label={t("crew.handOver.action")}
          busy={handOver.busy}
          onPress={() => handOver.run(member)}
        />
      )}
      <Button
        kind="outline"
        color="danger"
        icon="person-remove-outline"
        label={t("crew.remove.action")}
        busy={remove.busy}
        onPress={remove.run}
      />
    </>
  );
}

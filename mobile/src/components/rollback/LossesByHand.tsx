import { may } from "@lobbycall/domain/access/permissions";
import { type Loss, stateOf } from "@lobbycall/domain/rollback/losses";
import type { Member, Role } from "@lobbycall/domain/schemas/member";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LostDocument } from "./LostDocument";
import { useFormat } from "../../hooks/app/useFormat";
import { useCrewChanges } from "../../hooks/crew/useCrewChanges";
import { useRemoveMember } from "../../hooks/crew/useRemoveMember";
import type { Losses } from "../../hooks/rollback/useLosses";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { useTask } from "../../hooks/ui/useTask";
import { flightText } from "../../utils/changeText";
import { fieldLabel } from "../../utils/fieldText";
import { Button } from "../ui/Button";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";

type ReturnProps = { copy: TourCopy; member: Member; heldRole?: Role };

/** Someone who is back on the tour, or back in an earlier role. The owner can undo that here. */
function Returned({ copy, member, heldRole }: ReturnProps): ReactElement {
  const { t } = useTranslation();
  const { setRole } = useCrewChanges(member.tourId);
  const removal = useRemoveMember(copy, member, () => {});
  const roleChange = useTask(() => setRole(member, heldRole ?? member.role));
  const { run, busy, error } = heldRole ? roleChange : removal;
  const role = t(`common.roles.${member.role}`);
  // Handing the tour over has its own question, on Crew.
  const mayUndo = may(copy.tour.role, "manageCrew") && ![heldRole, member.role].includes("owner");
  const label = t(heldRole ? "rollback.member.setRole" : "crew.remove.action");
  return (
    <>
      <ListRow
        icon="person"
        title={useFormat().person(member)}
        sub={
          heldRole
            ? t("rollback.member.role", { role, held: t(`common.roles.${heldRole}`) })
            : t("rollback.member.back", { role })
        }
        actions={mayUndo && <Button size="small" label={label} busy={busy} onPress={() => run()} />}
      />
      <Note tone="danger" text={error} />
    </>
  );
}

/** What no batch can put right. */
export function LossesByHand({ losses, title }: { losses: Losses; title: string }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { rollback, copy, byHand, tourFields } = losses;
  const [shown, more] = useFirstFew(byHand, 5);
  if (byHand.length + tourFields.length === 0) return null;

  function rowOf(loss: Loss): ReactElement | null {
    const state = stateOf(loss);
    if (loss.kind === "members") {
      const { held, present } = loss;
      if (copy && present && held?.role !== present.role)
        return <Returned key={loss.id} copy={copy} member={present} heldRole={held?.role} />;
      const sub = t(present ? "rollback.member.changed" : "rollback.member.missing");
      return <ListRow key={loss.id} icon="person" title={format.person(held)} sub={sub} />;
    }
    if (loss.kind === "documents") {
      const document = loss.held ?? loss.present;
      return (
        document && <LostDocument key={loss.id} document={document} sub={t(`rollback.document.${state}`)} />
      );
    }
    if (loss.kind !== "events" || !loss.held || !copy) return null;
    const news = JSON.stringify(loss.held.flightStatus ?? { status: "unknown" });
    const status = flightText(news, loss.held, { t, format, copy });
    return (
      <ListRow key={loss.id} icon="airplane" title={loss.held.title} sub={t("rollback.flight", { status })} />
    );
  }

  return (
    <>
      <SectionTitle title={title} />
      <Group>
        {shown.map(rowOf)}
        {tourFields.map((field) => (
          <ListRow
            key={field}
            icon="map"
            title={fieldLabel(t, field)}
            sub={`${t("rollback.hadBeen")}: ${rollback.tour[field]}`}
          />
        ))}
      </Group>
      {more}
    </>
  );
}

import { may, mayNow } from "@lobbycall/domain/access/permissions";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LossCard } from "./LossCard";
import { LossesByHand } from "./LossesByHand";
import { LostErasures } from "./LostErasures";
import { useActions } from "../../hooks/app/useActions";
import type { Losses } from "../../hooks/rollback/useLosses";
import { useSendAgain } from "../../hooks/rollback/useSendAgain";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useFirstFew } from "../../hooks/ui/useFirstFew";
import { joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";
import { Sheet } from "../ui/Sheet";

type Props = { losses: Losses; onClose: () => void };

export function RollbackSheet({ losses, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { dismissRollback } = useActions();
  const { rollback, copy, time, toSend, isTourGone, erasures, count } = losses;
  // Erasing again comes after the sending.
  const sending = useSendAgain(losses, () => erasures.length === 0 && onClose());
  const [shown, more] = useFirstFew(toSend, 20);
  const tour = copy?.tour ?? rollback.tour;
  const maySend = isTourGone ? tour.role === "owner" : mayNow(tour, "plan");

  function advice(): string | null {
    if (isTourGone) return t(maySend ? "rollback.goneForOwner" : "rollback.goneForCrew");
    if (maySend) return null;
    return t(may(tour.role, "plan") ? "rollback.archived" : "rollback.askPlanner");
  }

  async function dismiss(): Promise<void> {
    const isSure = await confirm({
      title: t("rollback.dismissTitle"),
      text: joined(
        [
          (isTourGone || count > erasures.length) && t("rollback.dismissText"),
          erasures.length > 0 && t("rollback.erased.stays"),
        ],
        " ",
      ),
      confirm: t("rollback.dismissConfirm"),
      destructive: true,
    });
    if (isSure) await dismissRollback(tour.id);
  }

  return (
    <Sheet
      title={t("rollback.title", { time })}
      sub={t("rollback.text", { tour: rollback.tour.name })}
      onClose={onClose}
      footer={
        <>
          <Note tone="danger" text={sending.error} />
          {maySend && (isTourGone || toSend.length > 0) && (
            <Button
              kind="primary"
              size="large"
              label={isTourGone ? t("rollback.createAgain") : t("rollback.send", { count: sending.count })}
              disabled={sending.count === 0 && !isTourGone}
              busy={sending.busy}
              onPress={() => sending.run()}
            />
          )}
          <Button kind="link" label={t("rollback.dismiss")} onPress={dismiss} />
        </>
      }
    >
      <Column gap={10}>
        <Note tone="changed" text={advice()} />
        <LostErasures losses={losses} />
        <LossesByHand losses={losses} title={t(maySend ? "rollback.byHand" : "rollback.other")} />
        {toSend.length > 0 && <SectionTitle title={t("rollback.itinerary")} />}
        {shown.map((loss) => (
          <LossCard
            key={loss.id}
            loss={loss}
            rollback={rollback}
            choice={maySend ? { checked: sending.isChosen(loss), onPress: () => sending.toggle(loss) } : null}
          />
        ))}
        {more}
      </Column>
    </Sheet>
  );
}

import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { Note } from "../ui/Note";

type Props = { copy: TourCopy };

/** An owner cannot leave, and is told what they can do instead. */
export function LeaveTour({ copy: { tour, members } }: Props): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { leaveTour } = useActions();
  const label = t("crew.leave.action");
  const leave = useTask(async () => {
    const words = { title: t("crew.leave.question", { tour: tour.name }), text: t("crew.leave.text") };
    if (await confirm({ ...words, confirm: label, destructive: true })) await leaveTour(tour.id);
  });

  if (tour.role === "owner")
    return <Note text={t(members.length > 1 ? "crew.leave.ownerHint" : "crew.leave.aloneHint")} />;
  return (
    <>
      <Note tone="danger" text={leave.error} />
      <Button
        kind="outline"
        color="danger"
        icon="exit-outline"
        label={label}
        busy={leave.busy}
        onPress={leave.run}
      />
    </>
  );
}

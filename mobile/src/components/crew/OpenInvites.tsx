import type { Invite } from "@lobbycall/domain/schemas/member";
import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { InviteCard } from "./InviteCard";
import { useFormat } from "../../hooks/app/useFormat";
import { useNow } from "../../hooks/app/useNow";
import { useCrewChanges } from "../../hooks/crew/useCrewChanges";
import { useOpenInvites } from "../../hooks/crew/useOpenInvites";
import { useConfirm } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { errorText } from "../../utils/errorText";
import { joined } from "../../utils/eventText";
import { partyNames } from "../../utils/partyText";
import { Button } from "../ui/Button";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import type { IconName } from "../ui/Icon";
import { ListRow } from "../ui/ListRow";
import { memoPressable } from "../ui/memoPressable";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";
import { Sheet } from "../ui/Sheet";

const INVITES_AT_A_TIME = 10;

type RowProps = { icon: IconName; title: string; sub: string; onPress: () => void };

const InviteRow = memoPressable(function InviteRow({ icon, ...row }: RowProps): ReactElement {
  return <ListRow testID="open-invite" leading={<Disc tone="neutral" icon={icon} />} {...row} />;
});

export function OpenInvites({ copy }: { copy: TourCopy }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { open, error, retry } = useOpenInvites(copy);
  const [shown, setShown] = useState(INVITES_AT_A_TIME);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = open.find(({ id }) => id === chosenId);
  const wordsOf = useCallback(
    ({ email, role, partyIds, expiresAt }: Invite) => ({
      title: email ?? t("crew.invite.link"),
      sub: t("crew.invite.until", {
        role: joined([
          t(`common.roles.${role}`),
          partyNames(copy.parties.filter(({ id }) => partyIds.includes(id))),
        ]),
        date: format.moment(expiresAt, now),
      }),
    }),
    [t, format, now, copy.parties],
  );
  const rows = useMemo(
    () =>
      open
        .slice(0, shown)
        .map((invite) => (
          <InviteRow
            key={invite.id}
            icon={invite.email ? "mail" : "link"}
            {...wordsOf(invite)}
            onPress={() => setChosenId(invite.id)}
          />
        )),
    [open, shown, wordsOf],
  );

  if (open.length === 0 && !error) return null;
  return (
    <>
      <SectionTitle title={t("crew.invite.open")} />
      {open.length === 0 ? (
        <Note text={errorText(t, error)}>
          {retry && <Button kind="outline" size="small" label={t("common.retry")} onPress={retry} />}
        </Note>
      ) : (
        <Group>{rows}</Group>
      )}
      {open.length > shown && (
        <Button
          kind="outline"
          label={t("crew.invite.more")}
          onPress={() => setShown(shown + INVITES_AT_A_TIME)}
        />
      )}
      {chosen && (
        <InviteSheet
          tour={copy.tour}
          invite={chosen}
          {...wordsOf(chosen)}
          onClose={() => setChosenId(null)}
        />
      )}
    </>
  );
}

type SheetProps = { tour: Tour; invite: Invite; title: string; sub: string; onClose: () => void };

function InviteSheet({ tour, invite, ...sheet }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const changes = useCrewChanges(tour.id);
  const { email, inviteCode } = invite;
  const label = t("crew.invite.revoke");
  const revoke = useTask(async () => {
    const text = email ? t("crew.invite.revokeEmailText", { email }) : t("crew.invite.revokeLinkText");
    const question = { title: t("crew.invite.revokeQuestion"), text, confirm: label, destructive: true };
    if (await confirm(question)) await changes.revoke(invite);
  });
  return (
    <Sheet
      {...sheet}
      footer={<Button kind="outline" color="danger" label={label} busy={revoke.busy} onPress={revoke.run} />}
    >
      <InviteCard code={inviteCode} tourName={tour.name} />
      <Note tone="danger" text={revoke.error} />
    </Sheet>
  );
}

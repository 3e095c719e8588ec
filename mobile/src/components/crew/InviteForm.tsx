import { invitableRoles } from "@lobbycall/domain/access/permissions";
import { INVITE_LIFE_MS } from "@lobbycall/domain/crew/invites";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { DAY } from "@lobbycall/domain/time/dates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { InviteCard } from "./InviteCard";
import { RoleChoice } from "./RoleChoice";
import { useInviteForm } from "../../hooks/crew/useInviteForm";
import { EmailField } from "../account/EmailField";
import { PartyPills } from "../parties/PartyPills";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";
import { Segmented } from "../ui/Segmented";

type Props = { copy: TourCopy };

export function InviteForm({ copy }: Props): ReactElement {
  const { tour } = copy;
  const { t } = useTranslation();
  const { makeLink, send, invited, ...form } = useInviteForm(copy);
  const ways = [
    { value: "link", label: t("crew.invite.byLink") },
    { value: "email", label: t("crew.invite.byEmail") },
  ] as const;
  return (
    <>
      <SectionTitle title={t("crew.role")} aside={tour.name} />
      <RoleChoice roles={invitableRoles(tour.role)} value={form.role} onChange={form.setRole} />
      {form.parties.length > 0 && (
        <>
          <SectionTitle title={t("parties.invite")} />
          <Row wrap gap={6}>
            <PartyPills parties={form.parties} chosen={form.partyIds} onChange={form.setPartyIds} />
          </Row>
        </>
      )}
      <SectionTitle title={t("crew.invite.how")} />
      <Segmented label={t("crew.invite.how")} options={ways} value={form.way} onChange={form.setWay} />
      {form.way === "link" ? (
        <>
          <Note text={t("crew.invite.linkHint", { days: INVITE_LIFE_MS / DAY })} />
          <Note tone="danger" text={makeLink.error} />
          {form.linkCode ? (
            <InviteCard code={form.linkCode} tourName={tour.name} />
          ) : (
            <Button
              kind="primary"
              size="large"
              icon="link"
              label={t("crew.invite.makeLink")}
              busy={makeLink.busy}
              onPress={makeLink.run}
            />
          )}
        </>
      ) : (
        <>
          <Note
            text={
              invited
                ? t("crew.invite.alreadyInvited", { role: t(`common.roles.${invited.role}`) })
                : t("crew.invite.emailHint")
            }
          />
          <EmailField
            autoFocus
            autoComplete="off"
            submitBehavior="submit"
            value={form.address}
            onChangeText={form.setAddress}
            task={send}
          />
          <Button
            kind="primary"
            size="large"
            icon="mail"
            label={t("crew.invite.send")}
            busy={send.busy}
            onPress={send.run}
          />
          {form.sentTo.map((email) => (
            <Note key={email} tone="saved" text={t("crew.invite.sent", { email })} />
          ))}
        </>
      )}
    </>
  );
}

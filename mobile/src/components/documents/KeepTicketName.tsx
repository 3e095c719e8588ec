import type { Member } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useActions } from "../../hooks/app/useActions";
import { useBackend } from "../../hooks/app/useBackend";
import { useFormat } from "../../hooks/app/useFormat";
import { useToast } from "../../hooks/ui/useFeedback";
import { useTask } from "../../hooks/ui/useTask";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/Field";
import { Text } from "../ui/Text";

type Props = { member: Member; ticketName: string };

export function KeepTicketName({ member, ticketName }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const backend = useBackend();
  const { refresh } = useActions();

  const keep = useTask(async () => {
    await backend.members.setDetails(member.tourId, member.userId, { ticketName });
    await refresh();
    toast(t("documents.holder.nameKept"));
  });

  return (
    <>
      <Text font="sub" color="body">
        {t("documents.holder.keepNameText", { name: format.person(member) })}
      </Text>
      <Button
        size="small"
        label={t("documents.holder.keepName", { ticketName })}
        busy={keep.busy}
        onPress={keep.run}
      />
      <FieldError message={keep.error} />
    </>
  );
}

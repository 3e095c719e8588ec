import { inviteAppLink } from "@lobbycall/domain/crew/inviteLink";
import { restoreThatTook } from "@lobbycall/domain/rollback/rollback";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { openInApp } from "../../device/openInApp";
import { useServerInfo } from "../../hooks/account/useServerInfo";
import { useServerUrl } from "../../hooks/account/useServerUrl";
import { useActions } from "../../hooks/app/useActions";
import { useAppState } from "../../hooks/app/useAppState";
import { usePreference } from "../../hooks/app/usePreference";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Note } from "../ui/Note";

export function PendingInviteNote(): ReactElement | null {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const [code, setCode] = usePreference("pendingInviteCode");
  if (!code) return null;
  return (
    <Note tone="primary" icon="ticket" text={t("account.welcome.invited")}>
      <Row wrap>
        {openInApp && (
          <Button
            grow
            kind="outline"
            size="small"
            icon="phone-portrait-outline"
            label={t("account.welcome.openInApp")}
            onPress={() => openInApp?.(inviteAppLink(serverUrl, code))}
          />
        )}
        <Button kind="link" size="small" label={t("account.welcome.decline")} onPress={() => setCode(null)} />
      </Row>
    </Note>
  );
}

/** Signing in needs signal and a mailbox, and the pickup time cannot wait for either. */
export function ExpiredSessionNote(): ReactElement | null {
  const { t } = useTranslation();
  const { browseSaved } = useActions();
  const isExpired = useAppState((state) => state.session === "expired");
  const hasSaved = useAppState((state) => state.tours.length > 0);
  const server = useServerInfo();
  const isAccountGone = useAppState(
    ({ me }) => !!(me && server && restoreThatTook(server, me.user.createdAt)),
  );
  if (!isExpired) return null;
  return (
    <Note tone="unconfirmed" text={t(isAccountGone ? "rollback.accountGone" : "account.welcome.expired")}>
      {hasSaved && (
        <Button
          kind="outline"
          size="small"
          label={t("account.welcome.openSaved")}
          onPress={() => browseSaved(true)}
        />
      )}
    </Note>
  );
}

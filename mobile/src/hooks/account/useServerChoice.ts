import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useConfirmSignOut } from "./useConfirmSignOut";
import { useServerUrl } from "./useServerUrl";
import type { StackRoutes } from "../../types/navigation";
import { readServerAddress, serverName } from "../../utils/serverAddress";
import { useActions } from "../app/useActions";
import { useAppState } from "../app/useAppState";
import { useGoBack } from "../ui/useGoBack";
import { useTask } from "../ui/useTask";

export function useServerChoice(invite: StackRoutes["Server"]) {
  const { t } = useTranslation();
  const { chooseServer, setPreference } = useActions();
  const goBack = useGoBack();
  const confirmSignOut = useConfirmSignOut();
  const signsOut = useAppState((state) => state.me !== null);
  const current = useServerUrl();
  const [typed, setText] = useState(serverName(current));
  // What is shown for a link is the server that it really leads to, whatever else it holds.
  const text = invite?.address ? serverName(readServerAddress(invite.address) ?? "") : typed;
  const [isMalformed, setMalformed] = useState(false);

  const choose = useTask(async (address: string) => {
    if (signsOut && address !== current && !(await confirmSignOut())) return;
    await chooseServer(address);
    if (invite?.code || address !== current) setPreference("pendingInviteCode", invite?.code || null);
    goBack();
  });

  function submit(): void {
    const address = readServerAddress(text);
    setMalformed(!address);
    if (address) void choose.run(address);
  }

  // The system refuses plain http to a release build, and that looks like no answer.
  const isPlain = /^\s*http:/i.test(text);
  const silence = t(isPlain ? "account.server.needsHttps" : "account.server.notFound");
  const error = isMalformed ? t("account.server.malformed") : choose.error && silence;
  return { text, setText, isPlain, submit, error, busy: choose.busy };
}

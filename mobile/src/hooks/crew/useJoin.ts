import { acceptInviteInput } from "@lobbycall/domain/inputs/member";
import { Refusal } from "@lobbycall/domain/refusal";
import { parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { INVITE_CODE_LENGTH, readInviteCode } from "@lobbycall/domain/schemas/member";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { isWebPage } from "../../device/build";
import type { ScreenProps } from "../../types/navigation";
import { readServerAddress } from "../../utils/serverAddress";
import { useServerUrl } from "../account/useServerUrl";
import { useActions } from "../app/useActions";
import { useAppState } from "../app/useAppState";
import { useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** Joins by a typed code, and by itself with one that a link brought. That one waits through sign-in and onboarding. */
export function useJoin({ navigation, route: { params } }: ScreenProps<"Join">) {
  const { t } = useTranslation();
  const toast = useToast();
  const { joinTour, setPreference, browseSaved } = useActions();
  const serverUrl = useServerUrl();
  const isBrowsingSaved = useAppState((state) => state.browsingSaved);
  const [text, setText] = useState("");
  const firstStep = useAppState(({ session, me }) => {
    if (session !== "signedIn") return "Welcome";
    return me?.user.displayName ? null : "Profile";
  });

  /** A code is sent to no server but its own, and a phone changes server only when its user agrees. */
  function leadsElsewhere(link: string | undefined, code: string): boolean {
    const address = link && !isWebPage && readServerAddress(link);
    if (!address || address === serverUrl) return false;
    navigation.replace("Server", { address, code });
    return true;
  }

  const join = useTask(async (typed: string) => {
    setText(typed);
    const { inviteCode } = parseOrRefuse(acceptInviteInput, { inviteCode: typed });
    // A slip of the thumb should not use up one of the hour's ten tries.
    if (inviteCode.length !== INVITE_CODE_LENGTH) throw new Refusal("invalid_invite");
    if (leadsElsewhere(/https?:\/\/\S+(?=\/join\/)/.exec(typed)?.[0], inviteCode)) return;
    const { wasMember } = await joinTour(inviteCode);
    if (wasMember) toast(t("crew.invite.alreadyOnTour"));
    const practice = params?.from ? [{ name: "Practice" as const, params: { from: params.from } }] : [];
    navigation.reset({ routes: [{ name: "Tabs", params: { screen: "Today" } }, ...practice] });
  });

  const arrive = useEffectEvent(() => {
    const code = readInviteCode(params?.code ?? "");
    if (leadsElsewhere(params?.server, code)) return;
    setPreference("pendingInviteCode", (firstStep && code) || null);
    if (isBrowsingSaved) browseSaved(false);
    else if (firstStep) navigation.reset({ routes: [{ name: firstStep }] });
    else if (code) void join.run(code);
  });
  useEffect(() => arrive(), [params]);

  return { text, setText, join, isPassingThrough: firstStep !== null };
}

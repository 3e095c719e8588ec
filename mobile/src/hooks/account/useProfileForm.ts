import { profileInput } from "@lobbycall/domain/inputs/user";
import { LIMITS } from "@lobbycall/domain/limits";
import { cleanLine, parseOrRefuse } from "@lobbycall/domain/schemas/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMe } from "./useMe";
import { useActions } from "../app/useActions";
import { useFormat } from "../app/useFormat";
import { useLeaveGuard } from "../form/useLeaveGuard";
import { useGoBack } from "../ui/useGoBack";
import { useTask } from "../ui/useTask";

export function useProfileForm() {
  const { t } = useTranslation();
  const { displayName } = useMe().user;
  const { locale } = useFormat();
  const { updateProfile } = useActions();
  const goBack = useGoBack();
  const [isOnboarding] = useState(displayName === null);
  const [name, setName] = useState(displayName ?? "");
  const release = useLeaveGuard(!isOnboarding && name !== displayName);

  const save = useTask(async () => {
    await updateProfile(parseOrRefuse(profileInput, { displayName: name, locale }));
    release();
    // After onboarding the navigator moves on by itself.
    if (!isOnboarding) goBack();
  });

  const error = cleanLine(name).length > LIMITS.name ? t("errors.atMost", { max: LIMITS.name }) : save.error;
  return { isOnboarding, name, setName, save, error };
}

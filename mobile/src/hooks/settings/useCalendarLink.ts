import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { errorText } from "../../utils/errorText";
import { useBackend } from "../app/useBackend";
import { useConfirm, useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

/** The server keeps only a hash of the link, so `url` is known only on the screen that has just made it. */
export function useCalendarLink() {
  const { t } = useTranslation();
  const { me } = useBackend();
  const confirm = useConfirm();
  const toast = useToast();
  const stored = useQuery({ queryKey: ["calendarLink"], queryFn: me.readCalendarLink, gcTime: 0 });
  const [changed, setChanged] = useState<{ url: string | null }>();
  const madeEarlierAt = changed ? null : (stored.data?.createdAt ?? null);
  const isOn = Boolean(changed?.url ?? madeEarlierAt);

  const change = useTask(async (action: "make" | "end") => {
    const question = {
      title: t(`settings.calendarLink.${action}.question`),
      text: t("settings.calendarLink.oldOneStops"),
    };
    if (isOn && !(await confirm({ ...question, confirm: t(`settings.calendarLink.${action}.confirm`) })))
      return;
    if (action === "make") return setChanged(await me.makeCalendarLink());
    await me.endCalendarLink();
    setChanged({ url: null });
    toast(t("settings.calendarLink.end.done"));
  });

  return {
    isKnown: stored.data !== undefined,
    loadError: stored.error && !stored.isFetching ? errorText(t, stored.error) : null,
    retry: () => stored.refetch(),
    url: changed?.url,
    madeEarlierAt,
    isOn,
    change,
  };
}

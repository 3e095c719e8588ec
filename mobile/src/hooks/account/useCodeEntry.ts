import { Refusal } from "@lobbycall/domain/refusal";
import { TRIES_PER_CODE } from "@lobbycall/domain/schemas/user";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { CODE_LENGTH, readTypedCode } from "../../utils/signInCode";
import { useActions } from "../app/useActions";
import { useAppStore } from "../app/useAppStore";
import { useBackend } from "../app/useBackend";
import { useFormat } from "../app/useFormat";
import { useToast } from "../ui/useFeedback";
import { useTask } from "../ui/useTask";

const RESEND_AFTER_SECONDS = 30;

/** Reads the clock on each tick, since timers sleep while the person is in their mail app. */
function useCountdown(seconds: number): [left: number, restart: () => void] {
  const { now } = useAppStore();
  const [startedAt, setStartedAt] = useState(now);
  const [tickedAt, setTickedAt] = useState(startedAt);
  const left = Math.max(0, seconds - Math.round(Math.max(0, tickedAt - startedAt) / 1000));
  const isRunning = left > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setTickedAt(now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning, now]);
  return [left, () => setStartedAt(now())];
}

export function useCodeEntry(email: string) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { auth } = useBackend();
  const { signInWithCode } = useActions();
  const toast = useToast();
  const [digits, setDigits] = useState("");
  const [secondsToResend, restartCountdown] = useCountdown(RESEND_AFTER_SECONDS);
  const [wrongTries, setWrongTries] = useState(0);

  const signIn = useTask((code: string) =>
    signInWithCode({ email, code }).catch((error: unknown) => {
      if (error instanceof Refusal && error.code === "wrong_code") setWrongTries((tries) => tries + 1);
      throw error;
    }),
  );
  const resend = useTask(async () => {
    await auth.requestCode({ email, locale });
    setDigits("");
    setWrongTries(0);
    signIn.clearError();
    restartCountdown();
    toast(t("account.code.sentAgain"));
  });

  function type(text: string): void {
    if (signIn.busy) return;
    const typed = readTypedCode(text, digits);
    if (typed === digits) return;
    setDigits(typed);
    signIn.clearError();
    if (typed.length === CODE_LENGTH) void signIn.run(typed);
  }

  const error = wrongTries >= TRIES_PER_CODE ? t("account.code.usedUp") : signIn.error;
  return { digits, type, signIn: { ...signIn, error }, resend, secondsToResend };
}

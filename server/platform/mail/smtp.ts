import { Refusal } from "@lobbycall/domain/refusal";
import { MINUTE } from "@lobbycall/domain/time/dates";
import { setTimeout as sleep } from "node:timers/promises";
import { createTransport } from "nodemailer";

import type { Mail, Mailer } from "./mailer";

// Someone is waiting for the answer, and nodemailer's own time-outs run to ten minutes.
const CONNECT_WITHIN_MS = 8_000;
const HAND_OVER_WITHIN_MS = 20_000;
const ANSWER_WITHIN_MS = 5_000;

/** A mail server may drop a mail whose sender hangs up before the answer, so the line stays open after the caller has gone. */
const HANG_UP_AFTER_MS = 2 * MINUTE;

type Options = {
  url: string;
  from: string;
  /** Told the mail server's own words, which the caller of the API never sees. */
  onFailure?: (error: unknown) => void;
};

/** By RFC 3463's codes for a bad mailbox, domain or syntax: a bare 550 may as well mean "relaying denied". */
function isUnknownRecipient(error: unknown): boolean {
  const { command, response = "" } = error as { command?: string; response?: string };
  return command === "RCPT TO" && /^5\d\d[ -]5\.1\.[123]\b/.test(response);
}

/** `onHandedOver` is called once the whole text has gone out, which nodemailer does only when the server asks for it. */
function transmit(
  { url, from }: Options,
  { to, subject, text }: Mail,
  onHandedOver: () => void,
): Promise<unknown> {
  const transport = createTransport({
    url,
    dnsTimeout: CONNECT_WITHIN_MS,
    connectionTimeout: CONNECT_WITHIN_MS,
    greetingTimeout: CONNECT_WITHIN_MS,
    socketTimeout: HANG_UP_AFTER_MS,
  });
  const tooSlow = new AbortController();
  const timer = setTimeout(() => tooSlow.abort(), HAND_OVER_WITHIN_MS);
  const stopTimer = () => clearTimeout(timer);
  transport.use("stream", ({ message }, done) => {
    message.processFunc((output) => output.once("end", stopTimer).once("end", onHandedOver));
    done();
  });
  const headers = { "Auto-Submitted": "auto-generated" };
  return transport
    .sendMail({ from, to: { name: "", address: to }, subject, text, headers, signal: tooSlow.signal })
    .finally(stopTimer);
}

export function createSmtpMailer(options: Options): Mailer {
  return {
    send: (mail, { answerWithinMs = ANSWER_WITHIN_MS } = {}) =>
      new Promise((resolve, reject) => {
        let isHandedOver = false;

        function awaitAnswer(): void {
          isHandedOver = true;
          void sleep(answerWithinMs, undefined, { ref: false }).then(resolve);
        }

        function fail(error: { responseCode?: number }): void {
          options.onFailure?.(error);
          if (isHandedOver && !error.responseCode) resolve();
          else if (isUnknownRecipient(error)) reject(new Refusal("invalid_email", { field: "email" }));
          else reject(new Refusal("mail_unavailable"));
        }

        transmit(options, mail, awaitAnswer).then(() => resolve(), fail);
      }),
  };
}

import { Refusal } from "@lobbycall/domain/refusal";
import { createTransport } from "nodemailer";

import type { Mailer } from "./mailer";

/** Someone is waiting for the answer, and nodemailer's own time-outs run to ten minutes. */
const PATIENCE_MS = 8_000;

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

export function createSmtpMailer({ url, from, onFailure }: Options): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({
          from,
          to: { name: "", address: to },
          subject,
          text,
          headers: { "Auto-Submitted": "auto-generated" },
        });
      } catch (error) {
        onFailure?.(error);
        throw isUnknownRecipient(error)
          ? new Refusal("invalid_email", { field: "email" })
          : new Refusal("mail_unavailable");
      }
    },
  };
}

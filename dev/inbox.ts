import { simpleParser } from "mailparser";
import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export type Mail = { to: string; from: string; subject: string; text: string; html: string };
export type Inbox = Awaited<ReturnType<typeof startInbox>>;

const WAIT_MS = 20_000;

/** A real SMTP listener on loopback that keeps every mail and delivers none. It answers once `onMail` has settled. */
export async function startInbox({
  port = 0,
  onMail,
}: { port?: number; onMail?: (mail: Mail) => unknown } = {}) {
  const mails: Mail[] = [];
  const taken = new Set<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 50,
    onData(stream, { envelope }, done) {
      const addresses = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      simpleParser(stream)
        .then(({ from, subject = "", text = "", html }) => {
          const arrived = addresses.map((to) => ({
            to,
            from: from?.text ?? "",
            subject,
            text,
            html: html || "",
          }));
          mails.push(...arrived);
          arrivals.emit("mail");
          return Promise.all(arrived.map((mail) => onMail?.(mail)));
        })
        .then(() => done(), done);
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  // A sender that is killed resets its connection, which must not end the inbox's process too.
  smtp.on("error", () => {});

  /** The newest mail to this address that was not taken before; waits for one. */
  async function take(to: string, subject = /^/): Promise<Mail> {
    const signal = AbortSignal.timeout(WAIT_MS);
    const address = to.trim().toLowerCase();
    for (;;) {
      const mail = mails.findLast(
        (each) => each.to === address && !taken.has(each) && subject.test(each.subject),
      );
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, "mail", { signal }).catch(() =>
        Promise.reject(new Error(`No mail came for ${to}.`)),
      );
    }
  }

  async function takeCode(to: string): Promise<string> {
    const { subject } = await take(to, /\b\d{6}\b/);
    return subject.replace(/^.*\b(\d{6})\b.*$/, "$1");
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    take,
    takeCode,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

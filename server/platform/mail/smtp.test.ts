import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { createSmtpMailer } from "./smtp";
import { startInbox } from "../../../dev/inbox";
import { reservePort } from "../../../dev/ports";
import { codeMail } from "../../features/account/codeMail";
import { inviteMail } from "../../features/crew/inviteMail";

const from = "Lobbycall <tour@example.com>";
const to = "mina@example.com";
const inbox = await startInbox();
const mailer = createSmtpMailer({ url: inbox.url, from });
const aCodeMail = (locale: "en" | "ko" = "en") => codeMail({ to, locale, code: "048207", minutes: 10 });

afterAll(inbox.close);

test.each([
  ["en", "048207 is your Lobbycall sign-in code"],
  ["ko", "로비콜 로그인 코드 048207"],
] as const)(
  "a sign-in mail in %s arrives over SMTP with the code in its subject",
  async (locale, subject) => {
    await mailer.send(aCodeMail(locale));
    expect(await inbox.take(to)).toMatchObject({ subject, text: expect.stringContaining("048207") });
  },
);

test("names in an invite stay text, and add no header, recipient or markup", async () => {
  const tourName = "<b>봄</b> & Co\r\nBcc: theo@example.com";
  const invite = {
    tourName,
    inviterName: "지우",
    inviteCode: "ABCD2345",
    publicUrl: "https://tour.example.com",
  };
  await mailer.send(inviteMail({ to, locale: "ko", role: "promoter", ...invite }));
  const mail = await inbox.take(to);
  expect(mail.subject).toBe("로비콜 투어 초대: <b>봄</b> & Co Bcc: theo@example.com");
  expect(mail.text).toContain("https://tour.example.com/join/ABCD2345\n");
  expect(mail.html).toBe("");
  expect(inbox.mails.filter((each) => each.to !== to)).toEqual([]);
});

test("a mail server that is down is a clear refusal, and the operator is told why", async () => {
  const stopped = await startInbox({ port: await reservePort() });
  await stopped.close();
  const onFailure = vi.fn();
  const sending = createSmtpMailer({ url: stopped.url, from, onFailure }).send(aCodeMail());
  await expect(sending).rejects.toMatchObject({ code: "mail_unavailable" });
  expect(onFailure.mock.calls[0][0].message).toContain("ECONNREFUSED");
});

test.each([
  ["5.1.1 User unknown", "invalid_email"],
  ["5.7.1 Relaying denied", "mail_unavailable"],
])("a recipient refused with 550 %s is reported as %s", async (reason, code) => {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(reason), { responseCode: 550 })),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtp.close());
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  await expect(createSmtpMailer({ url, from }).send(aCodeMail())).rejects.toMatchObject({ code });
});

test("a mail that was received counts as sent, though no answer comes, unless it is refused", async () => {
  async function send(answer, answerWithinMs) {
    const slow = await startInbox({ onMail: answer });
    onTestFinished(slow.close);
    const sending = createSmtpMailer({ url: slow.url, from }).send(aCodeMail(), { answerWithinMs });
    return sending.then(
      () => slow.take(to).then(() => `sent ${slow.mails.length}`),
      ({ code }) => code,
    );
  }
  const never = () => new Promise(() => {});
  const outcomes = [send(never, 50), send(() => Promise.reject(new Error("Spam")), 60_000)];
  expect(await Promise.all(outcomes)).toEqual(["sent 1", "mail_unavailable"]);
});

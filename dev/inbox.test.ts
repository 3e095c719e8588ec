import { createTransport } from "nodemailer";
import { expect, onTestFinished, test } from "vitest";

import { startInbox } from "./inbox";

test("the inbox waits for a mail, and reads each code from a Korean subject once", async () => {
  const inbox = await startInbox();
  onTestFinished(inbox.close);
  const send = (subject) =>
    createTransport(inbox.url).sendMail({
      from: "Lobbycall <lobbycall@localhost>",
      to: "mina@example.com",
      subject,
      text: "안녕",
    });

  const waiting = inbox.takeCode("Mina@example.com");
  await send("로비콜 로그인 코드: 012345");
  expect(await waiting).toBe("012345");

  const next = inbox.takeCode("mina@example.com");
  await send("You are invited");
  await send("654321 is your code");
  expect(await next).toBe("654321");
  expect(await inbox.take("mina@example.com")).toMatchObject({
    subject: "You are invited",
    text: expect.stringContaining("안녕"),
  });
});

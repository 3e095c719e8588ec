import { MINUTE } from "@lobbycall/domain/time/dates";
import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { addEvents } from "./crowd";
import { type Fault, smallTour } from "./fault";
import { startLink } from "./link";
import { startPhone } from "./phone";
import { buildApp } from "../../server/app/buildApp";
import { openContext } from "../../server/app/openContext";
import { urgentMailJob } from "../../server/features/urgentMail/urgentMailJob";
import { createLog } from "../../server/platform/log";
import { createSmtpMailer } from "../../server/platform/mail/smtp";
import { readSettings } from "../../server/platform/settings";
import { openStorage } from "../../server/platform/storage/storage";
import { createApi, signIn, signUp } from "../api";
import { startInbox } from "../inbox";
import { startPostgres } from "../postgres";
import { startReleasedServer } from "../releasedServer";
import { preparedDataFolder } from "../serverProcess";
import { timed } from "../wire";

const seconds = (ms: number) => `${(ms / 1000).toFixed(1)} s`;

/** 400 kbit/s. */
const BYTES_PER_MS = 50;
/** Random text, which gzip shortens only to this many bytes. */
const NOTE_BYTES = 7500;

export const slowLink: Fault = {
  name: "slow-link",
  needs: [],
  async run({ quick }) {
    const server = await startReleasedServer({}, ["--liftoff-only"]);
    const mina = await server.signUp("Mina");
    const [current, large] = [await smallTour(mina), await smallTour(mina)];
    const van = await current.saveOne();
    const events = Array.from({ length: quick ? 60 : 475 }, () => ({
      notes: randomBytes(NOTE_BYTES).toString("base64"),
    }));
    await addEvents(large, events, 500);

    // The large tour's end waits for the work on the current one, however long a busy machine takes over that.
    const nearTheEnd = (events.length - 1) * NOTE_BYTES;
    let letEnd = () => {};
    const mayEnd = new Promise<void>((resolve) => (letEnd = resolve));
    let [freeAt, carried, largeReads] = [0, 0, 0];
    const link = await startLink(new URL(server.url).port, async (bytes, before) => {
      if (before <= nearTheEnd && nearTheEnd < before + bytes) await mayEnd.then(() => largeReads++);
      carried += bytes;
      freeAt = Math.max(freeAt, Date.now()) + bytes / BYTES_PER_MS;
      return sleep(freeAt - Date.now());
    });
    const phone = await startPhone(`http://127.0.0.1:${link.port}`);
    await phone.signIn(mina.email, server.inbox);
    const started = Date.now();
    phone.chooseTour(current.id);
    await phone.until("began the large tour", ({ copies }) => copies[current.id] && carried > 20_000);

    const changeMs = await timed(async () => {
      await current.editEvent(van.id, { title: "Bus" });
      await phone.until("showed the change", ({ copies }) => copies[current.id]?.events[0]?.title === "Bus");
    });
    const editMs = await timed(async () => {
      await phone.save(current.id, [
        { kind: "event", id: van.id, before: van, after: { ...van, notes: "Side door" } },
      ]);
      await phone.until("sent its edit", ({ queue }) => queue.length === 0);
    });
    assert.ok(!phone.state().copies[large.id], "The current tour waited for the other.");
    letEnd();
    await phone.until(
      "got the large tour",
      ({ copies }) => copies[large.id]?.events.length === events.length,
    );
    const loadMs = Date.now() - started;
    assert.equal(largeReads, 1, "The current tour waited until the other's read was given up.");

    phone.stop();
    link.close();
    await server.close();
    return (
      `at 400 kbit/s, ${(carried / 1e6).toFixed(1)} MB arrive in ${seconds(loadMs)}; meanwhile a change to the current tour ` +
      `shows in ${seconds(changeMs)}, and an edit is sent in ${seconds(editMs)}`
    );
  },
};

export const slowMail: Fault = {
  name: "slow-mail",
  needs: [],
  async run({ quick }) {
    let afterReceiving: () => unknown = () => {};
    const inbox = await startInbox({ onMail: () => afterReceiving() });
    // The link breaks where it would carry the answer to a mail that has arrived.
    let answersToLose = 0;
    const link = await startLink(
      new URL(inbox.url).port,
      () => answersToLose > 0 && Promise.reject(answersToLose--),
    );
    const troubles = [() => answersToLose++, ...(quick ? [] : [() => sleep(10_000)])];

    // The server runs in this process, so that its clock can jump to when urgent mail is due.
    const settings = readSettings({
      SMTP_URL: `smtp://127.0.0.1:${link.port}`,
      DATA_DIR: await preparedDataFolder(),
    });
    const mailer = createSmtpMailer({ url: settings.smtpUrl, from: settings.mailFrom });
    let time = Date.parse("2027-03-04T12:00:00Z");
    const ctx = await openContext({
      settings,
      mailer,
      storage: await openStorage(settings),
      log: createLog("silent"),
      now: () => time,
    });
    const app = await buildApp(ctx);
    const url = await app.listen({ host: "127.0.0.1", port: 0 });
    const mina = await signUp(url, inbox, { name: "Mina", email: "mina@example.com" });

    let longestMs = 0;
    for (const [index, trouble] of troubles.entries()) {
      afterReceiving = trouble;
      const [tour, email] = [await smallTour(mina), `joon-${index}@example.com`];
      const inviteCode = await tour.invite("member", email);
      assert.ok((await inbox.take(email)).text.includes(inviteCode));
      const started = Date.now();
      const { token } = await signIn(url, inbox, { email });
      longestMs = Math.max(longestMs, Date.now() - started);
      await createApi(url, token).post("/invites/accept", { inviteCode });

      await tour.saveOne();
      for (let round = 0; round < 5; round++) {
        time += 11 * MINUTE;
        await Promise.all([urgentMailJob.run(ctx, {}), urgentMailJob.run(ctx, {})]);
      }
      assert.equal(
        inbox.mails.filter(({ to, subject }) => to === email && subject.includes("Van")).length,
        1,
      );
    }

    await app.close();
    await ctx.close();
    link.close();
    await inbox.close();
    return (
      `when the mail server's answer is lost${quick ? "" : " or takes 10 s"}, sign-in takes at most ${seconds(longestMs)}, ` +
      "the code and the invite work, and an urgent change is mailed once"
    );
  },
};

export const hungDatabase: Fault = {
  name: "hung-database",
  needs: ["postgres"],
  async run() {
    const postgres = await startPostgres();
    let isHung = false;
    const link = await startLink(new URL(postgres.url).port, () => isHung && new Promise(() => {}));
    const server = await startReleasedServer({
      DATABASE_URL: Object.assign(new URL(postgres.url), { port: link.port }).href,
    });
    isHung = true;
    const healthMs = await timed(() => assert.rejects(createApi(server.url).get("/health"), /503/));
    const stopMs = await timed(server.close);
    link.close();
    await postgres.stop();
    const report = `/health answers 503 after ${seconds(healthMs)}, and SIGTERM ends the server after ${seconds(stopMs)}`;
    assert.ok(healthMs < 10_000 && stopMs < 25_000, report);
    return report;
  },
};

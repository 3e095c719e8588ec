import { randomUUID } from "node:crypto";

import { createApi } from "../api";
import { startInbox } from "../inbox";
import { printMail, STAND_INS_NOTICE, startLocalServer } from "../localServer";
import { scratchFolder } from "../processes";
import { enterDemo } from "./enterDemo";

/** No others, so that invented people never reach a real database, bucket or mail server. */
const FROM_THE_SHELL = ["PORT", "HOST", "PUBLIC_URL", "LOG_LEVEL", "TILE_URL"];

/** Serves the demo tour from a throwaway database, on loopback unless `networkHost` is given. Answers with its address. */
export async function runDemo(networkHost?: string): Promise<string> {
  let isReady = false;
  const inbox = await startInbox({ onMail: (mail) => isReady && printMail(mail) });
  const ADMIN_TOKEN = process.env.ADMIN_TOKEN || randomUUID();
  const given = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => FROM_THE_SHELL.includes(name)),
  );
  const { publicUrl: url } = await startLocalServer(
    {
      ...given,
      ADMIN_TOKEN,
      HOST: networkHost ?? given.HOST,
      DATA_DIR: scratchFolder(),
      SMTP_URL: inbox.url,
    },
    { openToNetwork: networkHost !== undefined },
  );
  const { logins } = await enterDemo({ url, inbox, admin: createApi(url, ADMIN_TOKEN) }, Date.now());
  isReady = true;

  console.log(`\nThe demo is running at ${url}\n\nSign in as one of these. The code is printed here.`);
  for (const [role, { email, name }] of Object.entries(logins))
    console.log(`  ${email.padEnd(22)}${name}, ${role}`);
  console.log(`\n${STAND_INS_NOTICE}\nStop with Ctrl-C. Nothing is kept.`);
  return url;
}

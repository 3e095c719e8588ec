// `npm start`
import { startInbox } from "./inbox";
import { printMail, STAND_INS_NOTICE, startLocalServer } from "./localServer";

const inbox = process.env.SMTP_URL ? null : await startInbox({ onMail: printMail });
const { publicUrl, dataDir } = await startLocalServer({
  ...process.env,
  ...(inbox && { SMTP_URL: inbox.url }),
});

console.log(`\nLobbycall is running at ${publicUrl}\n`);
if (inbox) console.log("Sign in with any e-mail address. No mail leaves this machine: each is printed here.");
console.log(`${STAND_INS_NOTICE}\nYour data is kept in ${dataDir}. Stop with Ctrl-C.`);

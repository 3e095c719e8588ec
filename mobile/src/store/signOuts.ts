import { Refusal } from "@lobbycall/domain/refusal";

import type { Core } from "./core";
import { changeSecrets, readSecrets } from "./storedSession";
import type { Connection } from "../../api/http";
import { logError } from "../device/errorLog";

/** Getting past a hotel's login page is no change of network, so the system gives no cue for it. */
const RETRY_AFTER_MS = 30_000;

/** Returns a function that tells each server of the sign-outs that it has yet to hear of, and keeps trying. */
export function createSignOutSender(core: Core, isRunning: () => boolean) {
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function send(connection: Connection, isLate: boolean): Promise<void> {
    try {
      await core.device
        .createBackend(connection)
        // By now the person may be sharing their location from a newer session.
        .auth.signOut({ onlyThisDevice: isLate })
        .catch(
          (error: unknown) => (error instanceof Refusal && error.status === 401) || Promise.reject(error),
        );
      await changeSecrets(core, ({ signOuts }) => ({
        signOuts: signOuts.filter(({ token }) => token !== connection.token),
      }));
    } catch (error) {
      logError("signing out", error);
      clearTimeout(retry);
      if (isRunning()) retry = setTimeout(() => isRunning() && void sendAll(), RETRY_AFTER_MS);
    }
  }

  async function sendAll(justLeft?: Connection): Promise<void> {
    const { signOuts } = await readSecrets(core);
    await Promise.all(signOuts.map((connection) => send(connection, connection.token !== justLeft?.token)));
  }

  return sendAll;
}

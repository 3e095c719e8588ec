import { describe, expect, test } from "vitest";

import { setUpBackends } from "./testing/backends";

describe.each(setUpBackends())("%s", (_, { signIn }) => {
  test("a calendar link is on from its making until it is ended, or my other devices are signed out", async () => {
    const { me, auth } = await signIn("Mina");
    const isOn = async () => (await me.readCalendarLink()).createdAt !== null;
    expect(await isOn()).toBe(false);
    for (const end of [me.endCalendarLink, auth.signOutOthers]) {
      expect((await me.makeCalendarLink()).url).toMatch(/\.ics$/);
      expect(await isOn()).toBe(true);
      await end();
      expect(await isOn()).toBe(false);
    }
  });
});

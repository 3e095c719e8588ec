import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { setUpBackends } from "./testing/backends";

describe.each(setUpBackends())("%s", (_, { signIn, plan }) => {
  test("an invite's parties are joined, with their coming events, by link and by mail, and again on coming back", async () => {
    const { mina, id, edit } = await plan();
    const [joon, theo] = [await signIn("Joon"), await signIn("Theo")];
    const partyIds = [randomUUID()];
    await mina.parties.edit(id, partyIds[0], { editId: randomUUID(), set: { name: "B party" } });
    await edit(mina, { partyIds, startLocal: "2037-03-05T08:00" });
    async function expectInParty(people, onEvent = people) {
      const { parties, events } = await mina.tours.read(id);
      expect([parties[0].userIds.toSorted(), events[0].connectedUserIds.toSorted()]).toEqual([
        people.toSorted(),
        onEvent.toSorted(),
      ]);
    }

    const mailed = await mina.invites.create(id, { role: "member", email: joon.email, partyIds });
    const invited = (await mina.tours.read(id)).members.find(({ status }) => status === "invited");
    await expectInParty([invited.userId]);
    await joon.invites.accept(mailed);
    await theo.invites.accept(await mina.invites.create(id, { role: "member", partyIds }));
    await expectInParty([joon.id, theo.id]);

    await theo.members.remove(id, theo.id);
    expect(await mina.members.listFormer(id)).toEqual([{ userId: theo.id, displayName: "Theo" }]);
    await edit(mina, { partyIds: [] });
    await edit(mina, { partyIds });
    await expectInParty([joon.id, theo.id], [joon.id]);
    await theo.invites.accept(await mina.invites.create(id, { role: "member" }));
    await mina.members.setRole(id, joon.id, "promoter");
    await expectInParty([theo.id]);

    await expect(mina.invites.create(id, { role: "promoter", partyIds })).rejects.toMatchObject({
      code: "promoter_in_party",
    });
    await expect(mina.invites.create(id, { role: "member", partyIds: [id] })).rejects.toMatchObject({
      code: "unknown_party",
    });
  });
});

import { describe, expect, test } from "vitest";

import { setUpBackends } from "./testing/backends";

const DRIVER = { job: "Bus driver", phone: "+44 7700 900123", ticketName: "JOON HO PARK" };
const NONE = { job: null, phone: null, ticketName: null };
const refusal = (request) => request.then(null, ({ code, field }) => [code, field].join(" ").trim());
const seenBy = async (reader, tourId, userId) =>
  (await reader.tours.read(tourId)).members.find((member) => member.userId === userId);

describe.each(setUpBackends())("%s", (_, { signIn, plan }) => {
  test("a member's details are set by them or by a planner, and those left out stay", async () => {
    const { mina, id, join } = await plan();
    const [joon, theo, dana] = [await join("member"), await join("editor"), await join("promoter")];
    expect(await joon.members.setDetails(id, joon.id, DRIVER)).toMatchObject(DRIVER);
    await theo.members.setDetails(id, joon.id, { job: " " });
    expect(await seenBy(mina, id, joon.id)).toMatchObject({ ...DRIVER, job: null, role: "member" });
    expect(await dana.members.setDetails(id, dana.id, DRIVER)).toMatchObject({ ...DRIVER, email: null });
    expect(await seenBy(joon, id, dana.id)).toMatchObject({ ...DRIVER, ticketName: null });

    expect(await refusal(joon.members.setDetails(id, theo.id, DRIVER))).toBe("forbidden");
    expect(await refusal(dana.members.setDetails(id, joon.id, DRIVER))).toBe("forbidden");
    const homeNumber = { job: "Drums", phone: "010-2345-6789" };
    expect(await refusal(joon.members.setDetails(id, joon.id, homeNumber))).toBe("phone_needs_country phone");
  });

  test("an invited person's details pass to the account that joins, and end when it leaves", async () => {
    const { mina, id } = await plan();
    const joon = await signIn("Joon");
    await mina.invites.create(id, { role: "member", email: joon.email });
    const invited = (await mina.tours.read(id)).members.find(({ status }) => status === "invited");
    await mina.members.setDetails(id, invited.userId, DRIVER);
    await joon.invites.accept(await mina.invites.create(id, { role: "editor", email: joon.email }));
    expect(await seenBy(joon, id, joon.id)).toMatchObject(DRIVER);

    await joon.members.remove(id, joon.id);
    expect(await refusal(mina.members.setDetails(id, joon.id, DRIVER))).toBe("not_found");
    await joon.invites.accept(await mina.invites.create(id, { role: "member" }));
    expect(await seenBy(mina, id, joon.id)).toMatchObject(NONE);
  });

  test("of two contacts entered at once, one's name is never paired with the other's phone", async () => {
    const { mina, join, edit } = await plan();
    const dana = await join("promoter");
    const park = { contactName: "Mr Park", contactPhone: "+82 10-0000-0001" };
    await edit(mina, { ...park, connectedUserIds: [dana.id] });
    await edit(dana, { contactName: "Ms Lee", contactPhone: "+82 10-0000-0002" }, { base: park });
    const { event, conflicts } = await edit(mina, { contactPhone: "+82 10-0000-0003" }, { base: park });
    expect(event).toMatchObject({ contactName: "Mr Park", contactPhone: "+82 10-0000-0003" });
    expect(conflicts).toHaveLength(1);
  });
});

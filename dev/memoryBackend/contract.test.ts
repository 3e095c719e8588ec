import { NOBODY_ID } from "@lobbycall/domain/crew/nobody";
import { pdfSaying } from "@lobbycall/domain/documents/testing/files";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";

import { setUpBackends, SPRING } from "./testing/backends";
import { pickedBlob } from "../../mobile/api/upload";
import { anEdit, SEOUL } from "../../server/testing/tours";

const POSITION = { lat: 37.55, lng: 126.92, accuracyM: 12 };
const outcome = (request: Promise<unknown>) =>
  request.then(() => "done").catch((error) => error.code ?? error);

describe.each(setUpBackends())("%s", (_, { signedOut, signIn, plan }) => {
  test("says what it is, and refuses a wrong code", async () => {
    const { server: about, auth } = signedOut();
    expect(await about.info()).toMatchObject({ product: "lobbycall", appleSignIn: false });
    expect(await outcome(auth.requestCode({ email: "mina" }))).toBe("invalid_email");
    expect(await outcome(auth.signInWithCode({ email: "mina@example.com", code: "123456" }))).toBe(
      "wrong_code",
    );
  });

  test("a session lasts until signing out, and an account until it is deleted", async () => {
    const mina = await signIn(" Mina ");
    expect(await mina.me.update({ locale: "ko" })).toMatchObject({
      user: { email: mina.email, displayName: "Mina", locale: "ko", urgentMailOn: true },
      entitlement: { plan: "free" },
    });
    await mina.auth.signOut();
    expect([await outcome(mina.me.read()), mina.wasSignedOut]).toEqual(["unauthorized", true]);

    const again = await signIn("Mina", mina.email);
    expect(again.id).toBe(mina.id);
    const tablet = await signIn("Mina", mina.email);
    await again.auth.signOutOthers();
    expect(await outcome(tablet.me.read())).toBe("unauthorized");
    await again.me.delete();
    expect(await outcome(again.me.read())).toBe("account_deleted");
    expect((await signIn("Mina", mina.email)).id).not.toBe(mina.id);
  });

  test("a free account has three active tours, and an archived one takes no edits", async () => {
    const { mina, id, edit } = await plan();
    await mina.tours.create(SPRING);
    await mina.tours.create(SPRING);
    expect(await outcome(mina.tours.create(SPRING))).toBe("tour_limit");
    expect(await mina.tours.setStatus(id, "archived")).toMatchObject({ status: "archived" });
    expect(await outcome(edit(mina, { notes: "Late" }))).toBe("tour_archived");
    await mina.tours.create(SPRING);
    expect(await outcome(mina.tours.setStatus(id, "active"))).toBe("tour_limit");
    await mina.tours.delete(id);
    expect(await outcome(mina.tours.read(id))).toBe("not_found");
  });

  test("a tour is listed and read with its dates, its crew and its cursor", async () => {
    const { mina, id, leg, pickup } = await plan();
    const { tour } = await mina.tours.edit(id, anEdit({ name: "봄 투어" }));
    expect(tour).toMatchObject({
      name: "봄 투어",
      startDate: SEOUL.startDate,
      memberCount: 1,
      role: "owner",
    });
    const read = await mina.tours.read(id);
    expect(read).toMatchObject({ full: true, tour, legs: [leg], events: [pickup], unseenChanges: 0 });
    expect(pickup).toMatchObject({
      date: "2027-03-05",
      timezone: "Asia/Seoul",
      unconfirmedFields: ["address"],
    });
    expect(await mina.tours.list()).toEqual([{ ...tour, cursor: read.cursor }]);
  });

  test("the edit made last wins, and a repeated one changes nothing", async () => {
    const { mina, id, pickup, join, edit } = await plan();
    await edit(await join("editor"), { startLocal: "2027-03-05T08:15" });
    const earlier = anEdit({ startLocal: "2027-03-05T07:30", notes: "Passports" }, { ageMs: 60_000 });
    const answer = await mina.events.edit(id, pickup.id, earlier);
    expect(answer).toMatchObject({
      event: { startLocal: "2027-03-05T08:15", notes: "Passports" },
      conflicts: [{ field: "startLocal", kept: "theirs", yours: "2027-03-05T07:30", changedByName: "Theo" }],
    });
    expect(await mina.events.edit(id, pickup.id, earlier)).toEqual(answer);
    const { changes } = await mina.changes.list(id, { eventId: pickup.id });
    expect(changes.map(({ field }) => field)).toEqual(["notes", "startLocal", "event"]);
  });

  test("an edit is refused for its reason, and nothing deleted comes back", async () => {
    const { mina, id, leg, pickup, add, join, edit } = await plan();
    expect(await outcome(edit(await signIn("Stranger"), { notes: "Hello" }))).toBe("not_found");
    expect(await outcome(edit(await join("member"), { notes: "Hello" }))).toBe("forbidden");
    await expect(edit(mina, { endLocal: "2027-03-05T07:00" })).rejects.toMatchObject({
      code: "end_before_start",
      field: "endLocal",
    });
    await mina.legs.delete(id, leg.id);
    await mina.events.delete(id, pickup.id);
    expect([await outcome(edit(mina, { notes: "Hello" })), await outcome(add())]).toEqual([
      "event_deleted",
      "leg_deleted",
    ]);
    expect(await mina.tours.read(id)).toMatchObject({ legs: [], events: [] });
  });

  test("a batch is one save with a result for each edit, is not repeated, and can restore", async () => {
    const { mina, id, pickup, add, join, edit } = await plan();
    const promoter = await join("promoter");
    const show = await add({ title: "Show", connectedUserIds: [promoter.id] });
    const restoredId = crypto.randomUUID();
    const edits = [
      { kind: "event", id: show.id, set: { cancelled: true } },
      { kind: "event", id: show.id, set: { title: "" } },
      { kind: "event", id: pickup.id, delete: true },
      { kind: "event", id: restoredId, restore: pickup.id },
    ];
    await edit(await join("editor"), { notes: "Gate 3" });
    expect(await outcome(mina.events.delete(id, pickup.id, { ageMs: 60_000 }))).toBe("changed_since");
    const save = () => mina.batches.save(id, { editId: "off", reason: "Unpaid fee", edits });
    const { results } = await save();
    expect(results.map(({ error }) => error?.code)).toEqual([undefined, "required", undefined, undefined]);
    expect(await save()).toEqual({ results });

    const { changes, events, cursor } = await mina.tours.read(id);
    expect(changes.filter(({ reason }) => reason)).toMatchObject(
      Array(3).fill({ editId: "off", changedAt: cursor }),
    );
    expect(events).toContainEqual(expect.objectContaining({ id: restoredId, notes: "Gate 3" }));
    expect((await promoter.tours.read(id)).changes[0]).toMatchObject({ field: "cancelled", reason: null });
    expect((await mina.tours.create({ ...SPRING, id })).id).toBe(id);
  });

  test("an undo with a refused move saves nothing, and its other edits can be sent alone", async () => {
    const { mina, id, pickup, add, join, edit } = await plan();
    const [show, theo] = [await add({ title: "Show" }), await join("editor")];
    const { cursor } = await mina.tours.read(id);
    await edit(theo, { startLocal: "2027-03-05T07:30" });
    const { events, changes } = await mina.tours.read(id);
    const deletion = { kind: "event", id: show.id, delete: true };
    const move = { kind: "event", id: pickup.id, set: { startLocal: "2027-03-05T07:00" } };
    async function undo(editId, edits) {
      const { results } = await mina.batches.save(id, {
        editId,
        cursor,
        ifUnchanged: true,
        isUndo: true,
        edits,
      });
      return results.map(({ error }) => error?.code);
    }

    expect(await undo("all", [deletion, move])).toEqual(["held_back", "changed_since"]);
    expect(await mina.tours.read(id)).toMatchObject({ events, changes });
    expect(await undo("rest", [deletion])).toEqual([undefined]);
  });

  test("the badge counts other people's changes until they are seen", async () => {
    const { mina, id, join, edit } = await plan();
    const joon = await join("member");
    await edit(mina, { startLocal: "2027-03-05T07:30" });
    const { unseenChanges, changes } = await joon.tours.read(id);
    expect(unseenChanges).toBe(1);
    const [{ changedAt, eventId }] = changes;
    const marks = async () =>
      (await joon.tours.read(id)).members.flatMap(({ seenEvents }) => seenEvents ?? []);
    await joon.changes.markSeen(id, changedAt, [eventId]);
    expect((await joon.tours.read(id)).unseenChanges).toBe(0);
    expect(await marks()).toContainEqual({ [eventId]: changedAt });
    await joon.changes.markSeen(id, changedAt);
    expect(await marks()).not.toContainEqual({ [eventId]: changedAt });
    expect((await joon.me.read()).user.lastChangesSeenAt).toEqual({ [id]: changes[0].changedAt });
    expect(await joon.changes.list(id, { before: changes[0].changedAt })).toEqual({
      changes: [changes[1]],
      more: false,
    });
  });

  test("a promoter sees their events alone, from the time that they were connected", async () => {
    const { mina, id, pickup, add, join, edit } = await plan();
    const promoter = await join("promoter");
    await add({ title: "Someone else's" });
    await edit(mina, { connectedUserIds: [promoter.id] });
    await edit(promoter, { notes: "Dock B" });
    expect(await outcome(edit(promoter, { title: "Mine" }))).toBe("forbidden");
    expect(await promoter.tours.read(id)).toMatchObject({
      events: [{ id: pickup.id }],
      changes: [{ field: "notes" }, { field: "event" }],
      members: [{ email: null }, { email: null }],
    });
    await mina.members.setRole(id, promoter.id, "member");
    expect((await promoter.tours.read(id)).events).toMatchObject([
      { connectedUserIds: [] },
      { connectedUserIds: [] },
    ]);
  });

  test("an invited person's events pass to the account that takes the code, once", async () => {
    const { mina, id, edit } = await plan();
    const code = await mina.invites.create(id, { role: "member", email: "joon@example.com" });
    const invited = (await mina.tours.read(id)).members.find(({ status }) => status === "invited");
    await edit(mina, { connectedUserIds: [invited.userId] });
    const joon = await signIn("Joon");
    expect(await joon.invites.accept(code.toLowerCase())).toEqual({ tourId: id, wasMember: false });
    expect((await joon.tours.read(id)).events).toMatchObject([{ connectedUserIds: [joon.id] }]);
    expect(await outcome((await signIn("Late")).invites.accept(code))).toBe("invalid_invite");
    expect(await outcome(mina.invites.create(id, { role: "member", email: joon.email }))).toBe(
      "already_member",
    );
  });

  test("a link lets in neither someone removed since, nor anyone once revoked", async () => {
    const { mina, id, join } = await plan();
    const joon = await join("member");
    const [link] = await mina.invites.list(id);
    await mina.members.remove(id, joon.id);
    expect([await joon.tours.list(), await outcome(joon.invites.accept(link.inviteCode))]).toEqual([
      [],
      "invalid_invite",
    ]);
    await mina.invites.revoke(id, link.id);
    expect(await outcome((await signIn("Late")).invites.accept(link.inviteCode))).toBe("invalid_invite");
  });

  test("the owner leaves only after handing over", async () => {
    const { mina, id, join } = await plan();
    const theo = await join("editor");
    expect(await outcome(mina.members.remove(id, mina.id))).toBe("owner_must_hand_over");
    expect(await mina.members.setRole(id, theo.id, "owner")).toMatchObject({
      displayName: "Theo",
      role: "owner",
    });
    await mina.members.remove(id, mina.id);
    expect(await theo.tours.list()).toMatchObject([{ ownerId: theo.id, memberCount: 1 }]);
  });

  test("a position is shared from its start to its stop, and not with promoters", async () => {
    const { mina, id, join } = await plan();
    await mina.locations.start(id, { ...POSITION, expiresAt: null });
    await mina.locations.move(id, { ...POSITION, lat: 37.56 });
    expect(await (await join("member")).locations.list(id)).toMatchObject([{ userId: mina.id, lat: 37.56 }]);
    expect(await (await join("promoter")).locations.list(id)).toEqual([]);
    const tablet = await signIn("Mina", mina.email);
    expect(await outcome(tablet.locations.move(id, POSITION))).toBe("not_found");
    await tablet.locations.stop(id, { onlyThisDevice: true });
    expect(await tablet.locations.readMine()).toMatchObject({ tourId: id, lat: 37.56 });
    await mina.locations.stop(id);
    expect(await tablet.locations.readMine()).toBeNull();
    expect(await outcome(mina.locations.move(id, POSITION))).toBe("not_found");
  });

  test("a flight that nobody has reported is unknown, and only planners report", async () => {
    const { mina, id, join } = await plan();
    const flight = { flightNumber: "ke 017", date: "2027-03-05" };
    expect(await mina.flights.read(id, flight)).toMatchObject({ flightNumber: "KE17", status: "unknown" });
    const report = { ...flight, status: "cancelled" as const };
    expect(await outcome((await join("member")).flights.report(id, report))).toBe("forbidden");
    expect(await outcome(mina.flights.report(id, report))).toBe("done");
  });

  test("an event is left to nobody, added and removed for a promoter, and erased", async () => {
    const { mina, id, pickup, join, edit } = await plan();
    const dana = await join("member");
    const feedOf = async (person) => (await person.tours.read(id)).changes;
    await edit(mina, { connectedUserIds: [dana.id], notes: "M1234" });
    await mina.members.setRole(id, dana.id, "promoter");
    const { event } = await edit(mina, { connectedUserIds: [NOBODY_ID, dana.id], notes: null });
    expect(event.connectedUserIds).toEqual([dana.id, NOBODY_ID]);
    expect(await feedOf(dana)).toMatchObject([{ field: "event", newValue: pickup.title }]);

    await mina.changes.erase(id, pickup.id, { field: "notes" });
    expect(JSON.stringify(await feedOf(mina))).not.toContain("M1234");
    await mina.events.edit(id, pickup.id, { editId: "why", set: { notes: "Dock B" }, reason: "M1234" });
    expect((await feedOf(mina))[0].reason).toBe("M1234");
    await mina.changes.erase(id, pickup.id, { field: "reason" });
    expect(JSON.stringify(await feedOf(mina))).not.toContain("M1234");
    await mina.events.delete(id, pickup.id);
    expect(await feedOf(dana)).toMatchObject([{ field: "event", newValue: null }]);
    await mina.members.remove(id, dana.id);
    expect(await dana.members.listDepartures()).toEqual([{ tourId: id, hasLeft: false }]);
  });

  test("a free account imports nothing", async () => {
    const { imports } = await signIn("Mina");
    const file = pickedBlob(new Blob(["%PDF-1.4\n%%EOF"]), "dates.pdf");
    expect(await outcome(imports.start(file))).toBe("premium_required");
    expect([await imports.listOpen(), await outcome(imports.read(randomUUID()))]).toEqual([[], "not_found"]);
  });

  test("a document is uploaded once, changed, replaced, kept from a promoter, and deleted", async () => {
    const { mina, id, pickup, join } = await plan();
    const dana = await join("promoter");
    const file = (bytes) => pickedBlob(new Blob([bytes]), '탑승권 "100%".pdf');
    const fields = { uploadId: "first", date: pickup.date, kind: "ticket", eventId: pickup.id };
    expect(await outcome(mina.documents.upload(id, fields, file("<html>")))).toBe("unsupported_file");
    const ticket = await mina.documents.upload(id, fields, file(pdfSaying("34A")));
    expect(await mina.documents.upload(id, fields, file(pdfSaying("34A")))).toEqual(ticket);

    await mina.documents.update(ticket.id, { forUserId: mina.id });
    await mina.documents.replace(ticket.id, file(pdfSaying("12C")));
    expect((await mina.tours.read(id)).documents).toMatchObject([
      { fileName: '탑승권 "100%".pdf', forUserId: mina.id },
    ]);
    expect(await mina.documents.download(ticket.id, "file")).toEqual(pdfSaying("12C"));
    expect(await outcome(dana.documents.download(ticket.id, "file"))).toBe("not_found");
    await mina.documents.delete(ticket.id);
    expect((await mina.tours.read(id)).changes.filter(({ field }) => field === "document")).toHaveLength(3);
  });
});

import { describe, expect, it } from "vitest";

import { chaseOf, urgentlyUnreached } from "./chase";
import { hasNewsForMe } from "./concern";
import { documentEntry, eventEntries, removalEntry } from "./entries";
import { afterSeeing } from "./seen";
import { aCopy, aDocument, aMember, anEvent, OWNER_ID } from "../testing/records";
import { DAY, HOUR, MINUTE } from "../time/dates";

const NIGHT = Date.parse("2027-03-05T02:00+09:00");
const at = (time, day = "05") => ({ startLocal: `2027-03-${day}T${time}`, date: `2027-03-${day}` });

/** The owner's copy of a tour, with one call at 08:00 that these people are on. */
function withCall(connectedUserIds, start = NIGHT) {
  const crew = ["ana", "ben", "cleo", "dae"].map((userId) =>
    aMember({ userId, formerIds: [`${userId}-invited`] }),
  );
  const others = [
    aMember({ userId: "pia", role: "promoter" }),
    aMember({ userId: "ivy", status: "invited" }),
  ];
  let call = anEvent({ ...at("08:00"), connectedUserIds });
  let copy = aCopy({ events: [call], members: [...aCopy().members, ...crew, ...others], unseenChanges: 1 });
  let time = start;

  function write(entriesOf, lists) {
    const cursor = new Date((time += MINUTE)).toISOString();
    const entries = entriesOf({
      editId: cursor,
      changedAt: cursor,
      author: { userId: OWNER_ID, name: "Marcus" },
    });
    copy = { ...copy, ...lists, cursor, changes: [...entries, ...copy.changes] };
    return entries;
  }
  const ids = (left) => left.map(({ member }) => member.userId);
  return {
    change(set) {
      const before = call;
      call = { ...call, ...set };
      return write((save) => eventEntries(before, call, save), { events: [call] });
    },
    remove: () => write((save) => [removalEntry(call, save)], { events: [] }),
    restore() {
      const again = { ...call, id: "again" };
      return write((save) => [{ ...eventEntries(null, again, save)[0], restoredFrom: call.id }], {
        events: [again],
      });
    },
    upload(forUserId) {
      const file = aDocument({ eventId: call.id, forUserId });
      return write((save) => [documentEntry(file, call, { oldName: null, newName: "a.pdf" }, save)], {
        documents: [file],
      });
    },
    open(userId) {
      const marks = (member) =>
        afterSeeing(member, { changedAt: copy.cursor, eventIds: [call.id] }, copy.cursor);
      copy = {
        ...copy,
        members: copy.members.map((one) => (one.userId === userId ? { ...one, ...marks(one) } : one)),
      };
    },
    chase(entries) {
      const { concerned, left } = chaseOf(entries, copy, OWNER_ID);
      return [concerned, ...ids(left)];
    },
    urgent: (now = NIGHT + HOUR) => ids(urgentlyUnreached(copy, OWNER_ID, now)),
    isNewsFor: (userId) => hasNewsForMe(copy, userId),
  };
}

describe("a change concerns", () => {
  it("the people on its event, but not its author or someone who is only invited", () => {
    const t = withCall([OWNER_ID, "ana", "ben", "pia", "ivy"]);
    const moved = t.change(at("07:30"));
    t.open("ben");
    expect(t.chase(moved)).toEqual([3, "ana", "pia"]);
    expect(["ana", "ben", "cleo"].filter(t.isNewsFor)).toEqual(["ana"]);
  });

  it("those who were on it before or after, whoever is on it by now", () => {
    const t = withCall(["ana"]);
    const moved = t.change({ ...at("07:30"), connectedUserIds: ["ben-invited"] });
    t.change({ connectedUserIds: ["cleo", "pia"] });
    expect(t.chase(moved)).toEqual([2, "ana", "ben"]);
  });

  it("the whole crew if the event is everyone's, and no promoter who cannot read of it", () => {
    const t = withCall(["pia"]);
    const moved = t.change(at("07:30"));
    expect(t.chase(moved)[0]).toBe(5);
    expect(t.chase(t.change({ connectedUserIds: ["pia", "ana"] }))).not.toContain("pia");
    t.change({ connectedUserIds: [] });
    expect(t.chase(moved)).toEqual([4, "ana", "ben", "cleo", "dae"]);
  });

  it("only the promoter who is put on an event, unless the same save changes more", () => {
    const [alone, withMore] = [withCall([]), withCall([])];
    expect(alone.chase(alone.change({ connectedUserIds: ["pia"] }))).toEqual([1, "pia"]);
    expect(alone.isNewsFor("ana")).toBe(false);
    expect(withMore.chase(withMore.change({ ...at("07:30"), connectedUserIds: ["pia"] }))[0]).toBe(5);
  });

  it("the people that a deleted event had, and only the holder of a ticket", () => {
    const t = withCall(["ana", "ben", "pia"]);
    expect(t.chase(t.upload("ben"))).toEqual([1, "ben"]);
    expect(t.chase(t.remove())).toEqual([3, "ana", "ben", "pia"]);
  });
});

describe("a planner is told on Today of", () => {
  it("a moved call until all have seen it, or both its times have passed", () => {
    const t = withCall(["ana", "ben"]);
    t.change({ notes: "Passports" });
    expect(t.urgent()).toEqual([]);
    t.change(at("07:30"));
    t.open("ana");
    expect([1, 5.75, 6.25].map((hours) => t.urgent(NIGHT + hours * HOUR))).toEqual([["ben"], ["ben"], []]);
  });

  it("a call that left the next 24 hours, and one that was moved last week once its day comes", () => {
    const away = withCall(["ana"]);
    away.change(at("08:00", "12"));
    const early = withCall(["ana"], NIGHT - 7 * DAY);
    early.change(at("07:30"));
    expect([away.urgent(), early.urgent(NIGHT - 2 * DAY), early.urgent()]).toEqual([["ana"], [], ["ana"]]);
  });

  it("those who were put on or taken off, and not those who stay", () => {
    const t = withCall(["ana", "ben"]);
    t.change({ connectedUserIds: ["ben", "cleo"] });
    expect(t.urgent()).toEqual(["ana", "cleo"]);
  });

  it.each([
    ["move", (t) => t.change(at("17:00")), (t) => t.change(at("08:00"))],
    ["deletion", (t) => t.remove(), (t) => t.restore()],
  ])("a %s that was taken back, only for those who saw it", (_, change, takeBack) => {
    const t = withCall(["ana", "ben"]);
    change(t);
    t.open("ana");
    expect(t.urgent()).toEqual(["ben"]);
    takeBack(t);
    expect(t.urgent()).toEqual(["ana"]);
  });
});

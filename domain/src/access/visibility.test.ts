import { expect, it } from "vitest";

import { losesConnections, visibleMembers, whichAreMine } from "./visibility";
import { aMember } from "../testing/records";

const members = Object.entries({
  marcus: "owner",
  theo: "editor",
  sora: "member",
  joon: "member",
  dana: "promoter",
}).map(([userId, role]) => aMember({ userId, role }));

it("an event is mine when I am connected to it, or when nobody but promoters is", () => {
  const isMine = whichAreMine("sora", members);
  const lists = [[], ["dana"], ["sora", "joon"], ["joon", "dana"], ["someone who left"]];
  expect(lists.map((connectedUserIds) => isMine({ connectedUserIds }))).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
});

it("a promoter sees the managers and those on their events, with no e-mail or seen mark", () => {
  const seen = visibleMembers({ userId: "dana", role: "promoter" }, members, [
    { connectedUserIds: ["dana", "sora"] },
  ]);
  expect(seen.map(({ userId }) => userId)).toEqual(["marcus", "theo", "sora", "dana"]);
  expect(seen.filter(({ email, seenAt }) => email ?? seenAt).map(({ userId }) => userId)).toEqual(["dana"]);
});

it("only someone who becomes or stops being a promoter loses their connections", () => {
  expect([losesConnections("member", "promoter"), losesConnections("promoter", null)]).toEqual([true, true]);
  expect([losesConnections("member", "editor"), losesConnections("member", null)]).toEqual([false, false]);
});

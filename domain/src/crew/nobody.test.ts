import fc from "fast-check";
import { expect, test } from "vitest";

import { NOBODY_ID, promoterIdsOf, whichAreNobodys, withoutPerson } from "./nobody";
import { whichAreMine } from "../access/visibility";

const NAMES = ["mina", "joon", "theo", "pia"];

test("no run of role changes makes an event everyone's or takes that away, and it is nobody's when its travellers are gone", () => {
  const runs = [fc.subarray(NAMES), fc.subarray(NAMES), fc.array(fc.constantFrom(...NAMES))] as const;
  fc.assert(
    fc.property(...runs, (promoters, connectedUserIds, switching) => {
      const members = NAMES.map((userId) => ({
        userId,
        role: promoters.includes(userId) ? "promoter" : "member",
      }));
      const isEveryones = () => whichAreMine("bystander", members)({ connectedUserIds });
      const wasEveryones = isEveryones();
      for (const userId of switching) {
        const member = members.find((other) => other.userId === userId);
        connectedUserIds = withoutPerson(connectedUserIds, userId, promoterIdsOf(members));
        member.role = member.role === "promoter" ? "member" : "promoter";
        expect(isEveryones()).toBe(wasEveryones);
        expect(whichAreNobodys(members)({ connectedUserIds })).toBe(connectedUserIds.includes(NOBODY_ID));
      }
    }),
    { seed: 16 },
  );
});

import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { countedTours, hasTourSlot, mayUseAi, requireAi, requireTourSlot } from "./entitlement";
import { applyGrant, entitlementOf, NO_HOLDINGS } from "./grants";
import type { Grant } from "../inputs/user";

const NOW = Date.parse("2027-03-01T00:00:00Z");
const NEXT_MONTH = "2027-04-01T00:00:00.000Z";
const LAST_MONTH = "2027-02-01T00:00:00.000Z";

const after = (...grants: Grant[]) => entitlementOf("mina", grants.reduce(applyGrant, NO_HOLDINGS), NOW);

describe("plans", () => {
  test("the free plan allows three active tours and no AI", () => {
    expect(hasTourSlot(after(), 2, NOW)).toBe(true);
    expect(() => requireTourSlot(after(), 3, NOW)).toThrow("allows 3 active tours");
    expect(() => requireAi(after({ plan: "free", ai: true }), NOW)).toThrow("needs Premium");
  });

  test("archived tours and other people's tours do not count", () => {
    const tours = [
      { ownerId: "mina", status: "active" },
      { ownerId: "mina", status: "archived" },
      { ownerId: "theo", status: "active" },
    ] as const;
    expect(countedTours([...tours], "mina")).toBe(1);
  });

  test("Premium lapses at its expiry, also in a copy that was read before", () => {
    const premium = after({ plan: "premium", period: "monthly", expiresAt: NEXT_MONTH });
    const allowsAt = (now: number) => [hasTourSlot(premium, 50, now), mayUseAi(premium, now)];
    expect(allowsAt(Date.parse(NEXT_MONTH) - 1)).toEqual([true, true]);
    expect(allowsAt(Date.parse(NEXT_MONTH))).toEqual([false, false]);
    expect(after({ plan: "premium", period: "monthly", expiresAt: LAST_MONTH })).toEqual(after());
  });

  test("a legacy plan has AI unless its grant says otherwise, and Premium adds AI while it runs", () => {
    const withoutAi: Grant = { plan: "legacy_paid", ai: false };
    expect(mayUseAi(after({ plan: "legacy_paid" }), NOW)).toBe(true);
    expect(mayUseAi(after(withoutAi), NOW)).toBe(false);
    expect(mayUseAi(after(withoutAi, { plan: "premium", expiresAt: NEXT_MONTH }), NOW)).toBe(true);
    expect(mayUseAi(after(withoutAi, { plan: "premium", expiresAt: LAST_MONTH }), NOW)).toBe(false);
  });

  test("no run of purchases, restores and expiries lowers a legacy plan", () => {
    const grant = fc.record({
      plan: fc.constantFrom("free", "premium"),
      expiresAt: fc.constantFrom(null, LAST_MONTH, NEXT_MONTH),
      ai: fc.boolean(),
    });
    const keepsLegacy = fc.property(fc.array(grant), fc.array(grant), (earlier, later) => {
      const entitlement = after(...earlier, { plan: "legacy_paid", expiresAt: LAST_MONTH }, ...later);
      expect(entitlement.plan).toBe("legacy_paid");
      expect([hasTourSlot(entitlement, 50, NOW), mayUseAi(entitlement, NOW)]).toEqual([true, true]);
    });
    fc.assert(keepsLegacy, { seed: 7 });
  });
});

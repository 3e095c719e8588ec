import type { ShareScope } from "@lobbycall/domain/schemas/location";
import { and, eq, isNull, or } from "drizzle-orm";

import { locationShares } from "./tables";
import type { Caller } from "../../identity/sessions";

const { userId, sessionId } = locationShares;

export const isShareOf = (caller: Caller, { onlyThisDevice }: ShareScope = {}) =>
  and(
    eq(userId, caller.userId),
    onlyThisDevice ? or(eq(sessionId, caller.sessionId), isNull(sessionId)) : undefined,
  );

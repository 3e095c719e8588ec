import { emailInput, idInput, omissible } from "@lobbycall/domain/inputs/fields";
import { Refusal } from "@lobbycall/domain/refusal";
import { userSchema } from "@lobbycall/domain/schemas/user";
import { count, desc, eq, sql, sum } from "drizzle-orm";
import * as z from "zod";

import { deleteAccount } from "./account";
import { users } from "../../identity/tables";
import { recordColumns } from "../../platform/db/columns";
import type { Db } from "../../platform/db/db";
import { noContent, type Routes } from "../../platform/http/routes";
import { documents } from "../../tour/documents/tables";
import { tours } from "../../tour/tables";

const personSchema = userSchema.pick({ id: true, email: true, displayName: true, createdAt: true });
const accountSchema = personSchema.extend({
  tours: z.number().describe("How many tours it owns"),
  fileBytes: z.number().describe("Their documents"),
  recordBytes: z.number().describe("Their events and the details of their documents, without the history"),
});

const listInput = z.object({
  email: omissible(emailInput),
  limit: z.coerce.number().int().min(1).max(10_000).default(100),
});

function listAccounts(db: Db, { email, limit }: z.infer<typeof listInput>) {
  const files = db
    .select({ tourId: documents.tourId, bytes: sum(documents.sizeBytes).as("bytes") })
    .from(documents)
    .groupBy(documents.tourId)
    .as("files");
  const fileBytes = sql`coalesce(sum(${files.bytes}), 0)`.mapWith(Number);
  const recordBytes = sql`coalesce(sum(${tours.sizeBytes}), 0)`.mapWith(Number);
  return db
    .select({ ...recordColumns(users, personSchema), tours: count(tours.id), fileBytes, recordBytes })
    .from(users)
    .leftJoin(tours, eq(tours.ownerId, users.id))
    .leftJoin(files, eq(files.tourId, tours.id))
    .where(email ? eq(users.email, email) : undefined)
    .groupBy(users.id)
    .orderBy(desc(sql`${fileBytes} + ${recordBytes}`), users.email)
    .limit(limit);
}

export const operatorRoutes: Routes = async (app, ctx) => {
  const config = { access: "admin" } as const;

  app.get(
    "/admin/accounts",
    {
      config,
      schema: {
        summary: "List accounts, the largest first",
        querystring: listInput,
        response: { 200: z.object({ accounts: z.array(accountSchema) }) },
      },
    },
    async ({ query }) => ({ accounts: await listAccounts(ctx.db, query) }),
  );

  app.delete(
    "/admin/accounts/:userId",
    {
      config,
      schema: {
        summary: "Delete an account, with the tours that it owns",
        params: z.object({ userId: idInput }),
        response: { 204: noContent },
      },
    },
    async ({ params: { userId } }, reply) => {
      const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
      if (!user) throw new Refusal("not_found");
      await deleteAccount(ctx, { userId, email: user.email });
      return reply.code(204).send();
    },
  );
};

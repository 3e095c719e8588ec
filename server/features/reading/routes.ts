import { instantInput, omissible } from "@lobbycall/domain/inputs/fields";
import { LIMITS } from "@lobbycall/domain/limits";
import { tourReadSchema } from "@lobbycall/domain/schemas/tourRead";
import type { FastifyReply } from "fastify";
import * as z from "zod";

import { type Hold, holdForNews } from "./hold";
import type { Routes } from "../../platform/http/routes";
import { sendJson } from "../../platform/http/sharedJson";
import { tourParams } from "../../tour/params";
import type { Answer } from "../../tour/reading/answers";
import { createTourReader } from "../../tour/reading/reader";
import type { ContextWithWaker } from "../../tour/waker";

const readQuery = z.object({
  since: omissible(instantInput).describe("The cursor of the copy that the caller has"),
  wait: z.coerce
    .number()
    .min(0)
    .default(0)
    .describe(`Seconds to hold the answer until there is news, ${LIMITS.waitSeconds} at most`),
});

export const readingRoutes: Routes<ContextWithWaker> = async (app, ctx) => {
  const readTour = createTourReader(ctx);
  const holds = new Set<Hold>();
  let isStopping = false;

  app.addHook("preClose", async () => {
    isStopping = true;
    for (const hold of holds) hold.release();
  });

  async function held(reply: FastifyReply, hold: Hold, seconds: number): Promise<Answer> {
    const timer = setTimeout(hold.release, Math.min(seconds, LIMITS.waitSeconds) * 1000);
    reply.raw.once("close", hold.release);
    holds.add(hold);
    try {
      return await hold.answer;
    } finally {
      holds.delete(hold);
      clearTimeout(timer);
      // A connection that was kept alive would keep the server from stopping.
      if (isStopping) reply.header("connection", "close");
    }
  }

  app.get(
    "/tours/:tourId",
    {
      compress: false,
      // No browser can open this as a page, for lack of the token, and the policy is half as long as a delta.
      helmet: { contentSecurityPolicy: false },
      schema: {
        summary: "Read a tour, or what changed in it",
        params: tourParams,
        querystring: readQuery,
        response: { 200: tourReadSchema },
      },
    },
    async ({ caller, params: { tourId }, query: { since, wait } }, reply) => {
      const read = (earlier?: Answer) => readTour(tourId, { caller, since, earlier, response: reply.raw });
      const answer =
        wait > 0 && !isStopping ? held(reply, holdForNews(ctx.waker, tourId, read), wait) : read();
      const { body } = await answer;
      // Past the response schema: the queries select by it, and checking each record would take as long as they do.
      return sendJson(reply, body);
    },
  );
};

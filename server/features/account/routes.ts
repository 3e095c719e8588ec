import { profileInput } from "@lobbycall/domain/inputs/user";
import { meSchema } from "@lobbycall/domain/schemas/user";

import { deleteAccount, readMe, updateProfile } from "./account";
import { operatorRoutes } from "./operatorRoutes";
import { noContent, type Routes } from "../../platform/http/routes";

export const accountRoutes: Routes = async (app, ctx) => {
  await app.register(operatorRoutes, ctx);

  app.get("/me", { schema: { summary: "My profile and plan", response: { 200: meSchema } } }, ({ caller }) =>
    readMe(ctx, caller.userId),
  );

  app.patch(
    "/me",
    { schema: { summary: "Change my profile", body: profileInput, response: { 200: meSchema } } },
    async ({ caller, body }) => {
      await updateProfile(ctx, caller, body);
      return readMe(ctx, caller.userId);
    },
  );

  app.delete(
    "/me",
    { schema: { summary: "Delete my account, with the tours that I own", response: { 204: noContent } } },
    async ({ caller }, reply) => {
      await deleteAccount(ctx, caller);
      return reply.code(204).send();
    },
  );
};

import { Refusal } from "@lobbycall/domain/refusal";
import { refusalOf } from "@lobbycall/domain/schemas/fields";
import type { FastifyInstance, FastifyRequest, FastifySchemaCompiler } from "fastify";
import type * as z from "zod";

/** A malformed id in a path names nothing, so it is a 404. */
export const validateWithZod: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (input) => {
    const result = schema.safeParse(input);
    if (result.success) return { value: result.data };
    const refusal = refusalOf(result.error);
    return {
      error: httpPart === "params" && refusal.code === "invalid" ? new Refusal("not_found") : refusal,
    };
  };

/** Route options that keep a bad body's 400 back until `validBody`, so that 404, 403 and 409 come first. */
export const bodyCheckedLast = {
  attachValidation: true,
  async preHandler({ validationError }: Pick<FastifyRequest, "validationError">): Promise<void> {
    if (validationError && validationError.validationContext !== "body") throw validationError;
  },
};

export type LateChecked<Body> = Pick<FastifyRequest, "validationError"> & { body: Body };

export function validBody<Body>({ validationError, body }: LateChecked<Body>): Body {
  if (validationError) throw validationError;
  return body;
}

/** Many clients name JSON as the type of every request, also of a DELETE that has no body. */
export function allowEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser("remove", "remove");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null) : parse(request, body, done),
  );
}

import type { FastifyDynamicSwaggerOptions } from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

import { errorSchema } from "./errors";

const SECURITY = { session: [{ session: [] }], admin: [{ adminToken: [] }], public: [] };

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: "3.1.0",
    info: { title: "Lobbycall", version: "1" },
    components: {
      securitySchemes: {
        session: { type: "http", scheme: "bearer", description: "The token from signing in" },
        adminToken: { type: "http", scheme: "bearer", description: "The server's ADMIN_TOKEN" },
      },
    },
  },
  transform(documented) {
    const { schema, route } = documented;
    const response = { ...(schema?.response ?? {}), default: errorSchema };
    const security = SECURITY[route.config?.access ?? "session"];
    return jsonSchemaTransform({ ...documented, schema: { ...schema, response, security } });
  },
};

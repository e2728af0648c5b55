import {
  BINARY,
  errorResponseSchema,
  routes,
  type RouteDefinition
} from "@chancery/shared";
import { z } from "zod";
import packageJson from "../package.json";

type Direction = "input" | "output";

function convertSchema(
  schema: z.ZodType,
  io: Direction
): z.core.JSONSchema.BaseSchema {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    io,
    unrepresentable: "any",
    // A format says the same as zod's long pattern for it, and responses may gain fields.
    override: ({ jsonSchema: part }) => {
      if (part.format) delete part.pattern;
      if (part.additionalProperties === false) delete part.additionalProperties;
      if (part.minimum === Number.MIN_SAFE_INTEGER) delete part.minimum;
      if (part.maximum === Number.MAX_SAFE_INTEGER) delete part.maximum;
    }
  });
  return jsonSchema;
}

function describeParameters(
  location: "path" | "query",
  schema?: z.ZodObject
): object[] {
  const { properties = {}, required = [] } = schema
    ? convertSchema(schema, "input")
    : {};
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema
  }));
}

function describeContent(
  body: NonNullable<RouteDefinition["body"]>,
  io: Direction
): object {
  return body === BINARY
    ? { "application/octet-stream": {} }
    : { "application/json": { schema: convertSchema(body, io) } };
}

function describeOperation(
  name: string,
  route: RouteDefinition & { topic: string }
): object {
  const isPublic = route.access === "public";
  return {
    operationId: name,
    summary: route.summary,
    description: isPublic ? undefined : `Minimum role: ${route.access}.`,
    tags: [route.topic],
    security: isPublic ? [] : [{ accessToken: [] }],
    parameters: [
      ...describeParameters("path", route.params),
      ...describeParameters("query", route.query)
    ],
    requestBody: route.body && {
      required: true,
      content: describeContent(route.body, "input")
    },
    responses: {
      [route.response ? 200 : 204]: {
        description: "Success",
        content: route.response && describeContent(route.response, "output")
      },
      default: { $ref: "#/components/responses/Error" }
    }
  };
}

export function serializeOpenApiDocument(): string {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries(routes)) {
    paths[route.path] = {
      ...paths[route.path],
      [route.method.toLowerCase()]: describeOperation(name, route)
    };
  }
  const document = {
    openapi: "3.1.0",
    info: { title: "Chancery", version: packageJson.version },
    components: {
      securitySchemes: { accessToken: { type: "http", scheme: "bearer" } },
      responses: {
        Error: {
          description: "A refusal or a server error",
          content: describeContent(errorResponseSchema, "output")
        }
      }
    },
    paths
  };
  return `${JSON.stringify(document, null, 1)}\n`;
}

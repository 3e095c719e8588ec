import fc from "fast-check";

type Schema = {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  anyOf?: Schema[];
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
  $ref?: string;
};
type Operation = {
  parameters?: { name: string; in: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
};
export type OpenApi = {
  paths: Record<string, Record<string, Operation>>;
  components?: { schemas?: Record<string, Schema> };
};

/** Right values for the fields whose names match, so that a request gets past the first check. */
export type Examples = [name: RegExp, values: unknown[]][];

const ODD_TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "\ud800",
    "%",
    "%00",
    "'",
    '"',
    "\\",
    "__proto__",
    "constructor",
    "null",
    "NaN",
    "-1",
    "1e999",
  ],
  ...["a\r\nb", "한글😀", "x".repeat(81), "x".repeat(10_001), "00000000-0000-0000-0000-000000000000"],
  ...[
    "0000-00-00",
    "2027-02-30",
    "9999-12-31",
    "2027-03-28T02:30",
    "2027-03-05T24:00",
    "1970-01-01T00:00",
    "2099-12-31T23:59",
  ],
  ...["0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999Z", "+275760-09-13T00:00:00Z", "Mars/Olympus"],
];

const word = fc.stringMatching(/^\w{16,20}$/);
const nonsense = fc.oneof(
  fc.constantFrom<unknown>(...ODD_TEXTS),
  fc.constantFrom<unknown>(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

const mostly = <T>(usual: fc.Arbitrary<T>, rare: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: usual, weight: 7 }, rare);

/** Requests to every route of the document, each mostly right and somewhere wrong. */
export function requestsFor(openApi: OpenApi, examples: Examples, skip: RegExp) {
  const valueOf = (name: string, schema: Schema) => mostly(plausible(name, schema), nonsense);

  function plausible(name: string, schema: Schema): fc.Arbitrary<unknown> {
    if (schema.$ref)
      return plausible(name, openApi.components?.schemas?.[schema.$ref.replace(/.*\//, "")] ?? {});
    if (schema.anyOf) return fc.oneof(...schema.anyOf.map((option) => plausible(name, option)));
    if (schema.items) return fc.array(valueOf(name, schema.items), { maxLength: 3 });
    if (schema.properties) return recordOf(schema.properties, schema.required);
    const values = examples.find(([pattern]) => pattern.test(name))?.[1] ?? schema.enum;
    if (values) return fc.constantFrom(...values);
    if (schema.type?.includes("number") || schema.type?.includes("integer"))
      return fc.integer({ min: 0, max: 90 });
    return schema.type?.includes("boolean") ? fc.boolean() : word;
  }

  function recordOf(properties: Record<string, Schema>, required: string[] = []) {
    const all = fc.record(
      Object.fromEntries(Object.entries(properties).map(([name, schema]) => [name, valueOf(name, schema)])),
    );
    const names = Object.keys(properties);
    return fc
      .tuple(all, fc.subarray(names, { maxLength: Math.min(6, names.length) }))
      .map(([values, chosen]) =>
        Object.fromEntries([...required, ...chosen].map((name) => [name, values[name]])),
      );
  }

  function requestTo(route: string, { parameters = [], requestBody }: Operation) {
    const within = (place: string) =>
      Object.fromEntries(
        parameters.filter((each) => each.in === place).map(({ name, schema }) => [name, schema]),
      );
    const schema = requestBody?.content["application/json"]?.schema;
    const json = (schema ? valueOf("body", schema) : nonsense).map((value) => JSON.stringify(value));
    return fc.record({
      route: fc.constant(route),
      params: recordOf(within("path"), Object.keys(within("path"))),
      query: recordOf(within("query")),
      body: mostly(
        json,
        json.map((text) => text.slice(0, text.length / 2)),
      ),
      contentType: mostly(
        fc.constant("application/json"),
        fc.constantFrom("text/plain", "multipart/form-data", "multipart/form-data; boundary=x", ";"),
      ),
    });
  }

  const routes = Object.entries(openApi.paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      route: `${method.toUpperCase()} ${path}`,
      operation,
    })),
  );
  return fc.oneof(
    ...routes
      .filter(({ route }) => !skip.test(route))
      .map(({ route, operation }) => requestTo(route, operation)),
  );
}

/** Copies of a file with bytes overwritten, a piece cut out, or the end missing. */
export function damagedCopies(bytes: Uint8Array): fc.Arbitrary<Uint8Array> {
  const place = fc.nat(bytes.length - 1);
  return fc.oneof(
    fc
      .array(fc.tuple(place, fc.nat(255)), { minLength: 1 })
      .map((hits) => hits.reduce((copy, [at, value]) => copy.with(at, value), bytes)),
    fc.tuple(place, place).map(([from, to]) => Buffer.concat([bytes.subarray(0, from), bytes.subarray(to)])),
    place.map((end) => bytes.subarray(0, end)),
  );
}

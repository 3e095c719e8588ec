import * as z from "zod";

// The app and the server are updated at different times, and a device keeps what an earlier app stored.
// So a record may lack a field that its schema has here, or name a choice that its schema has not.

type Schema = z.core.$ZodType;

const standIns = new WeakMap<Schema, string>();
const emptyValues = new WeakMap<Schema, unknown>();

/** Names the choice that stands in for any that a later version adds. */
export function unknownAs<Choices extends z.ZodType<string>>(standIn: z.infer<Choices>, schema: Choices) {
  standIns.set(schema, standIn);
  return schema;
}

/** Marks what every version sends. An answer without its `events` is broken, and is not an empty tour. */
export function alwaysSent<Field extends Schema>(schema: Field): Field {
  emptyValues.set(schema, undefined);
  return schema;
}

/** A field's own default, or else the plainest value that it allows. A required text has none. */
function emptyValueOf(schema: Schema): unknown {
  if (!emptyValues.has(schema)) {
    const tries = [undefined, null, false, [], {}].map((value) => z.safeParse(schema, value));
    emptyValues.set(schema, tries.find(({ success }) => success)?.data);
  }
  return emptyValues.get(schema);
}

function unwrapped(schema: Schema): Schema {
  if (schema instanceof z.ZodPipe) return unwrapped(schema.in);
  if (schema instanceof z.ZodLazy) return unwrapped(schema.unwrap());
  const isWrapper =
    schema instanceof z.ZodNullable || schema instanceof z.ZodOptional || schema instanceof z.ZodDefault;
  return isWrapper ? unwrapped(schema.unwrap()) : schema;
}

function fittedObject({ shape }: z.ZodObject, value: Record<string, unknown>): unknown {
  const fields = Object.entries<Schema>(shape);
  // With no field in common it is something else, such as the answer of a hotel's login page.
  if (!fields.some(([name]) => name in value)) return value;
  return Object.fromEntries(
    fields.map(([name, field]) => {
      const known = fitted(field, value[name]);
      return [name, known === undefined ? emptyValueOf(field) : known];
    }),
  );
}

/**
 * A value of another version, in this version's shape. A missing field is empty. An unknown choice becomes its
 * stand-in, or else is left out. Anything else that is wrong stays, for the schema to refuse.
 */
export function fitted(wrapped: Schema, value: unknown): unknown {
  if (value == null) return value;
  const schema = unwrapped(wrapped);
  if (typeof value === "string" && schema instanceof z.ZodEnum)
    return schema.options.includes(value) ? value : standIns.get(schema);
  if (typeof value !== "object") return value;

  if (schema instanceof z.ZodUnion) {
    const tries = schema.options.map((option) => z.safeParse(option, fitted(option, value)));
    return tries.find(({ success }) => success)?.data ?? value;
  }
  if (Array.isArray(value)) {
    if (!(schema instanceof z.ZodArray)) return value;
    return value.map((element) => fitted(schema.element, element)).filter((known) => known !== undefined);
  }
  if (schema instanceof z.ZodRecord) {
    const known = Object.entries(value).filter(([key]) => fitted(schema.keyType, key) === key);
    return Object.fromEntries(known.map(([key, element]) => [key, fitted(schema.valueType, element)]));
  }
  return schema instanceof z.ZodObject ? fittedObject(schema, value as Record<string, unknown>) : value;
}

export function parseAnyVersion<T>(schema: z.ZodType<T>, value: unknown): z.ZodSafeParseResult<T> {
  const asItIs = schema.safeParse(value);
  return asItIs.success ? asItIs : schema.safeParse(fitted(schema, value));
}

/** The fields and choices that a schema knows, as a text that differs once a version adds one. */
export function vocabularyOf(wrapped: Schema): string {
  const schema = unwrapped(wrapped);
  if (schema instanceof z.ZodEnum) return `(${schema.options.join()})`;
  if (schema instanceof z.ZodArray) return vocabularyOf(schema.element);
  if (schema instanceof z.ZodRecord) return vocabularyOf(schema.keyType) + vocabularyOf(schema.valueType);
  if (!(schema instanceof z.ZodObject)) return "";
  return `(${Object.entries<Schema>(schema.shape).map(([name, field]) => name + vocabularyOf(field))})`;
}

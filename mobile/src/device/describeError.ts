import * as z from "zod";

const FRAMES_KEPT = 6;
const PATHS_KEPT = 3;

/** `at save (https://host/app.js:1:2)` in V8 and Hermes, and `save@https://host/app.js:1:2` elsewhere. */
const FUNCTION_NAME = /^\s*(?:at (?:async |new )?([\w$.<>]+) \(|([\w$.<>]+)@)/;
const CODE_POSITION = /([\w.-]+\.(?:[jt]sx?|bundle|jsbundle))(?:[?/][^\s:]*)?(:\d+:\d+)\)?$/;

const isWord = (value: unknown) =>
  typeof value === "number" || (typeof value === "string" && /^[A-Za-z_]{1,60}$/.test(value));

function framesOf(stack: string, message: string): string[] {
  return stack
    .replace(message, "")
    .split("\n")
    .flatMap((line) => {
      const [, file, position] = CODE_POSITION.exec(line) ?? [];
      const [, ...names] = FUNCTION_NAME.exec(line) ?? [];
      return file ? `  at ${names.join("") || "?"} ${file}${position}` : [];
    })
    .slice(0, FRAMES_KEPT);
}

function pathsOf({ issues }: z.ZodError): string[] {
  return issues
    .slice(0, PATHS_KEPT)
    .map(({ code, path }) => `  ${code} in ${path.map((key) => (isWord(key) ? key : "*")).join(".")}`);
}

function linesOf(error: unknown): string[] {
  const { name, code, status, stack = "", message = "" }: Record<string, unknown> = Object(error);
  const heading = [name, code, status].filter(isWord).join(" ") || typeof error;
  return [heading, ...(error instanceof z.ZodError ? pathsOf(error) : framesOf(`${stack}`, `${message}`))];
}

/** An error's kind and its place in the code. Its message is left out, since it may quote an address or a name. */
export function describeError(error: unknown): string {
  const { cause }: { cause?: unknown } = Object(error);
  return (cause ? [error, cause] : [error]).map((one) => linesOf(one).join("\n")).join("\ncaused by ");
}

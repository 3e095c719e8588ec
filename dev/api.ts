import type { Locale, Session } from "@lobbycall/domain/schemas/user";

import type { Inbox } from "./inbox";

export type Api = ReturnType<typeof createApi>;
export type Account = Awaited<ReturnType<typeof signUp>>;

export class ApiError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** Calls a running server as any other program would. Answers with the JSON body, and throws unless it succeeded. */
export function createApi(serverUrl: string, token?: string) {
  const method =
    (name: string) =>
    async <Answer>(path: string, body?: object): Promise<Answer> => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(`${serverUrl}/api/v1${path}`, {
        method: name,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { "content-type": "application/json" }),
        },
        body: body instanceof FormData ? body : JSON.stringify(body),
        // Longer than the server lets the reading of a document take.
        signal: AbortSignal.timeout(180_000),
      });
      const text = await response.text();
      if (!response.ok) throw new ApiError(response.status, `${name} ${path}: ${response.status} ${text}`);
      return JSON.parse(text || "null");
    };
  return {
    get: method("GET"),
    post: method("POST"),
    put: method("PUT"),
    patch: method("PATCH"),
    delete: method("DELETE"),
  };
}

export type Person = { email: string; name: string; locale?: Locale };

/** Opens a session with a mailed code. */
export async function signIn(serverUrl: string, inbox: Inbox, { email, locale }: Omit<Person, "name">) {
  const visitor = createApi(serverUrl);
  await visitor.post("/auth/email/code", { email, locale });
  const code = await inbox.takeCode(email);
  return visitor.post<Session>("/auth/email/session", { email, code });
}

/** Signs in, and gives the name that onboarding asks for. */
export async function signUp(serverUrl: string, inbox: Inbox, { email, name, locale = "en" }: Person) {
  const { token, user } = await signIn(serverUrl, inbox, { email, locale });
  const api = createApi(serverUrl, token);
  await api.patch("/me", { displayName: name, locale });
  return { id: user.id, email, name, locale, token, api };
}

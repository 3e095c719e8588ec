import { isRefusalCode, Refusal } from "@lobbycall/domain/refusal";
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from "axios";
import * as z from "zod";

import { Unreachable } from "./unreachable";

export const ANSWER_TIMEOUT_MS = 10_000;

/** A token is bound to its server for good, so it cannot be sent to another. */
export type Connection = { serverUrl: string; token: string | null };

export type HttpOptions = Connection & {
  onUnauthorized?: () => void;
  /** Abandons every request that has no signal of its own. */
  signal?: AbortSignal;
  adapter?: AxiosAdapter;
};

export type Http = {
  json<T>(schema: z.ZodType<T>, request: AxiosRequestConfig): Promise<T>;
  empty(request: AxiosRequestConfig): Promise<void>;
  bytes(request: AxiosRequestConfig): Promise<Uint8Array<ArrayBuffer>>;
};

const errorBody = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().nullish() }),
});

function bodyOf({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== "arraybuffer") return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** A hotel's login page can answer with any status, so only our own error body counts as a refusal. */
function failureOf(response: AxiosResponse): Refusal | Unreachable {
  const error = errorBody.safeParse(bodyOf(response)).data?.error;
  if (!error) return new Unreachable();
  // A newer server may refuse input for a reason that this app has no words for.
  const refusal = new Refusal(isRefusalCode(error.code) ? error.code : "invalid", {
    message: error.message,
    field: error.field ?? undefined,
    retryAfterSeconds: Number(response.headers["retry-after"]) || undefined,
  });
  if (refusal.status !== response.status) return new Unreachable();
  return refusal.status >= 500 ? new Unreachable(refusal.code) : refusal;
}

export function createHttp({ serverUrl, token, onUnauthorized, signal, adapter }: HttpOptions): Http {
  const instance = axios.create({
    baseURL: `${serverUrl}/api/v1`,
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: ANSWER_TIMEOUT_MS,
    validateStatus: null,
    signal,
    adapter,
  });

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await instance.request(request).catch(() => Promise.reject(new Unreachable()));
    if (response.status < 300) return response;
    const failure = failureOf(response);
    if (token && failure.code === "unauthorized") onUnauthorized?.();
    throw failure;
  }

  return {
    async json(schema, request) {
      const answer = schema.safeParse((await send(request)).data);
      if (!answer.success) throw new Unreachable();
      return answer.data;
    },
    async empty(request) {
      if ((await send(request)).status !== 204) throw new Unreachable();
    },
    async bytes(request) {
      return new Uint8Array((await send({ ...request, responseType: "arraybuffer" })).data as ArrayBuffer);
    },
  };
}

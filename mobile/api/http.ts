import { isRefusalCode, Refusal } from "@lobbycall/domain/refusal";
import { parseAnyVersion } from "@lobbycall/domain/schemas/otherVersions";
import { serverInfoSchema } from "@lobbycall/domain/schemas/user";
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from "axios";
import * as z from "zod";

import { type TransferOptions, watchTransfer } from "./transfer";
import { Unreachable } from "./unreachable";
import { Unreadable } from "./unreadable";
import { logError } from "../src/device/errorLog";

export const ANSWER_TIMEOUT_MS = 10_000;

/** A token is bound to its server for good, so it cannot be sent to another. */
export type Connection = { serverUrl: string; token: string | null };

export type HttpOptions = Connection & {
  onUnauthorized?: (reason: "unauthorized" | "account_deleted") => void;
  /** Abandons every request that has no signal of its own. */
  signal?: AbortSignal;
  adapter?: AxiosAdapter;
};

export type Http = {
  json<T>(
    schema: z.ZodType<T>,
    request: AxiosRequestConfig,
    onServerTime?: (time: number) => void,
  ): Promise<T>;
  /** For an answer that can be megabytes. It may take any time, as long as it keeps arriving. */
  longJson<T>(schema: z.ZodType<T>, request: AxiosRequestConfig, transfer?: TransferOptions): Promise<T>;
  empty(request: AxiosRequestConfig): Promise<void>;
  bytes(request: AxiosRequestConfig): Promise<Uint8Array<ArrayBuffer>>;
};

const errorBody = z.object({
  error: z.object({ code: z.string(), message: z.string(), field: z.string().nullish() }),
});

const ourGreeting = serverInfoSchema.pick({ product: true });

function bodyOf({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== "arraybuffer") return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch (error) {
    if (error instanceof SyntaxError) return null;
    throw error;
  }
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

  const ask = (request: AxiosRequestConfig) =>
    instance.request(request).catch((error: unknown) => {
      if (!isAxiosError(error)) logError("making a request", error);
      throw new Unreachable();
    });

  /** Tells a server of another version from a hotel's login page, when an answer could be either's. */
  const isOurServer = async () => ourGreeting.safeParse((await ask({ url: "/server" })).data).success;

  /** A login page can answer with any status, so only our own error body counts as a refusal. */
  async function failureOf(response: AxiosResponse): Promise<Refusal | Unreachable> {
    const { status, headers } = response;
    const error = errorBody.safeParse(bodyOf(response)).data?.error;
    if (!error) return new Unreachable(status === 413 ? "too_large_for_proxy" : "offline", status);
    const details = {
      message: error.message,
      field: error.field ?? undefined,
      retryAfterSeconds: Number(headers["retry-after"]) || undefined,
    };
    const refusal = isRefusalCode(error.code) ? new Refusal(error.code, details) : undefined;
    if (refusal?.status === status) return status >= 500 ? new Unreachable(refusal.code, status) : refusal;
    // A newer server may refuse for a reason that this app has no words for.
    const isRefusal = status === 400 || (status > 401 && status < 500 && (await isOurServer()));
    if (!isRefusal) return new Unreachable("offline", status);
    return new Refusal(status === 429 ? "too_often" : "invalid", details);
  }

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    const response = await ask(request);
    if (response.status < 300) return response;
    const failure = await failureOf(response);
    const { code } = failure;
    if (token && (code === "unauthorized" || code === "account_deleted")) onUnauthorized?.(code);
    throw failure;
  }

  async function rejectAnswer(answer: unknown, cause?: z.ZodError): Promise<never> {
    const isOurs = typeof answer === "object" && (await isOurServer());
    throw isOurs ? new Unreadable(answer, cause) : new Unreachable();
  }

  const json: Http["json"] = async (schema, request, onServerTime) => {
    const { data, headers } = await send(request);
    const answer = parseAnyVersion(schema, data);
    const serverTime = Date.parse(String(headers.date));
    if (answer.success && serverTime) onServerTime?.(serverTime);
    return answer.success ? answer.data : rejectAnswer(data, answer.error);
  };

  return {
    json,
    longJson: (schema, request, transfer) =>
      watchTransfer("onDownloadProgress", { ...transfer, signal: transfer?.signal ?? signal }, (config) =>
        json(schema, { ...config, ...request }),
      ),
    async empty(request) {
      const { status, data } = await send(request);
      if (status !== 204) await rejectAnswer(data);
    },
    async bytes(request) {
      return new Uint8Array((await send({ ...request, responseType: "arraybuffer" })).data as ArrayBuffer);
    },
  };
}

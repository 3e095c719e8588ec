import type { AxiosProgressEvent, AxiosRequestConfig } from "axios";

import { Unreachable } from "./unreachable";

export type Transfer = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

const STALL_MS = 30_000;

export const isOffline = (failure: unknown) => failure instanceof Unreachable && failure.code === "offline";

/** A large file on a slow line may take any time, so a transfer fails only once nothing has moved for a while. */
export async function watchTransfer<T>(
  direction: "onUploadProgress" | "onDownloadProgress",
  { signal, onProgress }: Transfer,
  request: (config: AxiosRequestConfig) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, STALL_MS);
  let isOver = false;

  function moved({ progress = 0 }: AxiosProgressEvent): void {
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
    onProgress?.(progress);
  }

  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    return await request({ timeout: 0, signal: controller.signal, [direction]: moved });
  } finally {
    isOver = true;
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}

import type { AxiosProgressEvent, AxiosRequestConfig } from "axios";

import { Unreachable } from "./unreachable";

export type TransferOptions = {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** How long the first byte may take. */
  beginsWithinMs?: number;
  /** How long the server may take once it has the whole upload. */
  answersWithinMs?: number;
};

const STALL_MS = 30_000;

export const isOffline = (failure: unknown) => failure instanceof Unreachable && failure.code === "offline";

/** A large file or tour on a slow line may take any time, so a transfer fails only once nothing has moved for a while. */
export async function watchTransfer<T>(
  direction: "onUploadProgress" | "onDownloadProgress",
  { signal, onProgress, beginsWithinMs = STALL_MS, answersWithinMs = STALL_MS }: TransferOptions,
  request: (config: AxiosRequestConfig) => Promise<T>,
): Promise<T> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, beginsWithinMs);
  let isOver = false;

  function moved({ progress = 0 }: AxiosProgressEvent): void {
    if (isOver) return;
    clearTimeout(timer);
    timer = setTimeout(abort, progress < 1 ? STALL_MS : answersWithinMs);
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

/** Makes a browser ask before it closes or reloads the page, until the returned function is called. */
export function holdPage(): (() => void) | undefined {
  return undefined;
}

/** Tells a browser's screen reader which language the page is in. Phones have no page. */
export function setPageLanguage(_locale: string): void {}

/** A phone has the whole font in the app. */
export async function rememberFontSlices(): Promise<void> {}
export function forgetFontSlices(): void {}

/** Whether every part of the app opens with no signal. */
export const isWholeAppOnDevice = (): boolean => true;

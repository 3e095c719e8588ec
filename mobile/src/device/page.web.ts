import { fonts } from "../theme";

const FONT_SLICES = "lobbycall.fontSlices";

export function holdPage(): () => void {
  const ask = (event: Event) => event.preventDefault();
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}

export function setPageLanguage(locale: string): void {
  document.documentElement.lang = locale;
}

/** Notes which of the font's slices this screen needs, for index.html to load early at the next launch. */
export async function rememberFontSlices(): Promise<void> {
  const needed = await document.fonts.load(`1em ${fonts.body.fontFamily}`, document.body.innerText);
  const all = [...document.fonts];
  localStorage.setItem(FONT_SLICES, needed.map((slice) => all.indexOf(slice)).join());
}

/** They hint at the letters in a tour's names. */
export const forgetFontSlices = (): void => localStorage.removeItem(FONT_SLICES);

/** A plain-http page has no service worker. */
export const isWholeAppOnDevice = (): boolean => Boolean(navigator.serviceWorker?.controller);

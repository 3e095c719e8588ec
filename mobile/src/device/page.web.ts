import { fonts } from "../theme";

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
  localStorage.setItem("lobbycall.fontSlices", needed.map((slice) => all.indexOf(slice)).join());
}

/** A plain-http page has no service worker. */
export const isWholeAppOnDevice = (): boolean => Boolean(navigator.serviceWorker?.controller);

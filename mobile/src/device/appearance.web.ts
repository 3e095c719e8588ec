import { logError } from "./errorLog";
import { palettes, type Scheme } from "../theme/palettes";

/** index.html reads this before its first paint, which cannot wait for the store. */
const KEY = "lobbycall.scheme";

export function chooseScheme(choice: Scheme | null): void {
  try {
    if (choice) localStorage.setItem(KEY, choice);
    else localStorage.removeItem(KEY);
  } catch (error) {
    logError("storing a preference", error);
  }
}

export function paintRoot(scheme: Scheme): void {
  const { style, dataset } = document.documentElement;
  dataset.scheme = scheme;
  for (const [name, value] of Object.entries(palettes[scheme])) style.setProperty(`--${name}`, value);
  for (const bar of document.querySelectorAll("meta[name=theme-color]"))
    bar.setAttribute("content", palettes[scheme].ground);
}

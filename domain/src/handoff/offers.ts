import { type AppKind, HANDOFF_APPS, type HandoffApp, type Platform } from "./apps";
import { type Place, placeText, type Script } from "./place";

export type HandoffDevice = { platform: Platform; appId: string; installedSchemes: string[] };
/** Directions are asked of a maps app, in place of a marker. */
export type Purpose = AppKind | "directions";
export type AppOffer = { app: HandoffApp; link: string; script: Script };

/** Also encodes the marks that `encodeURIComponent` lets through: brackets end a `geo:` label. */
function encode(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Never with an exponent, which a longitude beside Greenwich would get. */
function degrees(value: number): string {
  return value.toFixed(7).replace(/\.?0+$/, "");
}

function serves(app: HandoffApp, country: string | null): boolean {
  return !app.countries || app.countries.includes(country ?? "");
}

function offerOf(app: HandoffApp, place: Place, purpose: Purpose, device: HandoffDevice): AppOffer | null {
  const links = app[device.platform] ?? {};
  const script = serves(app, place.country) ? "local" : "usual";
  // Directions lead to a person, whose name no map can find.
  const text = purpose === "directions" ? null : placeText(place, script);
  const pin = place.country !== "CN" || app.shiftsPinInChina ? place.pin : null;
  const toPin = (purpose === "directions" && links.directions) || links.pin;
  const template = (pin && toPin) || (text && (links.text ?? links.bare));
  if (!template) return null;

  const [lat, lng] = pin ? [degrees(pin.lat), degrees(pin.lng)] : ["", ""];
  const name = place.name ?? text ?? `${lat}, ${lng}`;
  const values = { address: text ?? place.name ?? "", name, lat, lng, app: device.appId };
  const link = template.replace(/\{(\w+)\}/g, (_, key: keyof typeof values) => encode(values[key]));
  return { app, link, script };
}

/** A page cannot tell what is installed, so there the country decides. */
function canOpen(
  app: HandoffApp,
  country: string | null,
  { platform, installedSchemes }: HandoffDevice,
): boolean {
  return platform === "web" || !app.scheme ? serves(app, country) : installedSchemes.includes(app.scheme);
}

function rank(app: HandoffApp, country: string | null, platform: Platform): number {
  if (app.firstIn?.includes(country ?? "")) return 0;
  if (app.builtInto === platform) return 1;
  return serves(app, country) ? 2 : 3;
}

export function kindFor(purpose: Purpose): AppKind {
  return purpose === "taxi" ? "taxi" : "maps";
}

/** The apps that this device can hand the place to, best for its country first, each with its link. */
export function appOffersFor(place: Place, purpose: Purpose, device: HandoffDevice): AppOffer[] {
  const { country } = place;
  return HANDOFF_APPS.filter((app) => app.kind === kindFor(purpose) && canOpen(app, country, device))
    .sort((a, b) => rank(a, country, device.platform) - rank(b, country, device.platform))
    .flatMap((app) => offerOf(app, place, purpose, device) ?? []);
}

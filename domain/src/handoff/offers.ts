import { type AppKind, HANDOFF_APPS, type HandoffApp, type Links, type Platform } from "./apps";
import type { Place } from "./place";

export type Device = { platform: Platform; appId: string; installedSchemes: string[] };
/** Directions are asked of a maps app, in place of a marker. */
export type Purpose = AppKind | "directions";
export type Offer = { app: HandoffApp; link: string };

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

function linkTo(
  { name, address, pin }: Place,
  links: Links,
  purpose: Purpose,
  appId: string,
): string | undefined {
  const toPin = (purpose === "directions" && links.directions) || links.pin;
  const template = (pin && toPin) || (address && links.text) || links.bare;
  const [lat, lng] = pin ? [degrees(pin.lat), degrees(pin.lng)] : ["", ""];
  const values = {
    address: address ?? name ?? "",
    name: name ?? address ?? `${lat}, ${lng}`,
    lat,
    lng,
    app: appId,
  };
  return template?.replace(/\{(\w+)\}/g, (_, key: keyof typeof values) => encode(values[key]));
}

function serves(app: HandoffApp, country: string | null): boolean {
  return !app.countries || app.countries.includes(country ?? "");
}

/** A page cannot tell what is installed, so there the country decides. */
function canOpen(app: HandoffApp, country: string | null, { platform, installedSchemes }: Device): boolean {
  return platform === "web" ? serves(app, country) : !app.scheme || installedSchemes.includes(app.scheme);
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
export function offersFor(place: Place, purpose: Purpose, device: Device): Offer[] {
  const { country } = place;
  if (!place.address && !place.pin) return [];
  return HANDOFF_APPS.filter((app) => app.kind === kindFor(purpose) && canOpen(app, country, device))
    .sort((a, b) => rank(a, country, device.platform) - rank(b, country, device.platform))
    .flatMap((app) => {
      const links = app[device.platform];
      const link = links && linkTo(place, links, purpose, device.appId);
      return link ? { app, link } : [];
    });
}

/** Maps of mainland China are shifted from GPS by some hundred metres, and Baidu's once more. */
export type Datum = "WGS84" | "GCJ02" | "BD09";

/**
 * The links of one map. A shape is a regular expression in which `{lat}` and `{lng}` stand for the two numbers, since
 * their order differs from map to map, and even within one. The most exact shape comes first.
 */
export type MapSite = {
  /** The end of its host name, or its app's scheme. */
  host: string;
  marker: string[];
  /** The middle of the map's window. */
  viewport?: string[];
  /** What its numbers mean in mainland China, if not GPS. Null where its maker does not say. */
  datumInChina?: (link: string) => Datum | null;
};

const inAnyOrder = (lat: string, lng: string) => `^(?=.*[?&]${lat}={lat})(?=.*[?&]${lng}={lng})`;
/** A whole number counts only with nothing after the pair: `q=1.01, 22 High Street` is an address. */
const AS_TEXT = String.raw`(?=[-+]?\d+\.\d+,[-+ ]*\d+\.\d|[-+\d.]+,[-+\d. ]+(?:[(&#/?]|$)){lat},[ +]*{lng}`;
const ZOOM = String.raw`[\d.]+`;
const IN_ANY_COUNTRY = String.raw`(?:\.com?)?\.[a-z]{2,3}`;
const unknown = () => null;

export const MAP_SITES: MapSite[] = [
  {
    host: `google${IN_ANY_COUNTRY}|comgooglemaps`,
    marker: [
      "^(?!.*/maps/dir/).*!3d{lat}!4d{lng}",
      `[?&](?:q|query|destination|daddr)=(?:loc:)?${AS_TEXT}(?![^&]*to:)`,
      `/(?:place|search)/${AS_TEXT}`,
    ],
    viewport: ["/@{lat},{lng}", "[?&](?:s?ll|center)={lat},{lng}", "/embed.*?!2d{lng}!3d{lat}"],
    datumInChina: unknown,
  },
  {
    host: String.raw`maps\.apple\.com`,
    marker: [`[?&](?:q|destination|daddr|coordinate)=${AS_TEXT}`, "^(?=.*[?&]q=).*[?&]ll={lat},{lng}"],
    viewport: ["[?&](?:s?ll|center)={lat},{lng}"],
    datumInChina: unknown,
  },
  {
    host: "geo",
    marker: [`[?&]q=${AS_TEXT}`, "^geo:(?!.*[?&]q=){lat},{lng}"],
    viewport: ["^geo:{lat},{lng}"],
  },
  {
    host: String.raw`(?:openstreetmap|osm)\.org`,
    marker: [inAnyOrder("mlat", "mlon")],
    viewport: [`#map=${ZOOM}/{lat}/{lng}`],
  },
  {
    host: String.raw`map\.naver\.com|nmap`,
    marker: [inAnyOrder("[de]lat", "[de]lng"), `(?!nmap://map)${inAnyOrder("lat", "lng")}`],
    viewport: [inAnyOrder("lat", "lng")],
  },
  {
    host: String.raw`map\.kakao\.com|kakaomap`,
    marker: [
      `/(?:to|link/map)/(?:[^/]*,)?${AS_TEXT}`,
      "/link/by/.*/[^/]*,{lat},{lng}/?$",
      String.raw`(?:look\?p|[?&]ep)={lat},{lng}`,
    ],
  },
  { host: "tmap", marker: [inAnyOrder("goaly", "goalx")] },
  {
    host: String.raw`map\.yahoo\.co\.jp`,
    marker: [inAnyOrder("hlat", "hlon"), `(?=[^?]*/place)${inAnyOrder("lat", "lon")}`],
    viewport: [inAnyOrder("lat", "lon")],
  },
  {
    host: String.raw`amap\.com`,
    marker: [String.raw`/(?:marker|navigation)\?(?:.*&)?(?:position|to)={lng},{lat}`],
    datumInChina: (link) => (/[?&]coordinate=wgs84/i.test(link) ? "WGS84" : "GCJ02"),
  },
  {
    host: String.raw`map\.baidu\.com|baidumap`,
    marker: [String.raw`/marker\?(?:.*&)?location={lat},{lng}`],
    datumInChina(link) {
      const named = /[?&]coord_type=(\w+)/.exec(link)?.[1]?.toUpperCase();
      return named === "WGS84" || named === "GCJ02" ? named : "BD09";
    },
  },
  {
    host: String.raw`waze\.com|waze`,
    // Beside a search, `ll` is only where to look.
    marker: [String.raw`[?&]to=ll\.{lat},{lng}`, "^(?!.*[?&]q=).*[?&]ll={lat},{lng}"],
    viewport: ["[?&](?:latlng|ll)={lat},{lng}"],
  },
  { host: String.raw`citymapper\.com|citymapper`, marker: ["[?&]endcoord={lat},{lng}"] },
  {
    host: String.raw`bing\.com`,
    marker: [String.raw`[?&]sp=point\.{lat}_{lng}(?![^&]*~)`],
    viewport: ["[?&]cp={lat}~{lng}"],
    datumInChina: unknown,
  },
  {
    host: String.raw`here\.com`,
    marker: ["/l/{lat},{lng}"],
    viewport: ["[?&]map={lat},{lng}"],
    datumInChina: unknown,
  },
  {
    host: `yandex${IN_ANY_COUNTRY}`,
    marker: [
      String.raw`[?&](?:pt|(?:whatshere|poi)\[point\])={lng},{lat}(?![^&]*~)`,
      `[?&]rtext=[^&]*~${AS_TEXT}(?![^&]*~)`,
    ],
    viewport: ["[?&]ll={lng},{lat}"],
  },
  {
    host: `2gis${IN_ANY_COUNTRY}`,
    marker: [String.raw`/(?:geo|firm)/(?:\d+/)?{lng},{lat}`],
    viewport: ["[?&]m={lng},{lat}"],
  },
];

/** Google's `data=` may begin with the place or search that was open before, in a part of so many fields. */
export function withoutEarlierPlace(link: string): string {
  const fields = link.split("!");
  const at = fields.findIndex((field) => field.startsWith("4m")) + 1;
  const size = at > 0 && /^1m(\d+)$/.exec(fields[at] ?? "")?.[1];
  const rest = size ? fields.slice(at + 1 + Number(size)) : [];
  return /^[2-4]m/.test(rest[0] ?? "") ? [...fields.slice(0, at), ...rest].join("!") : link;
}

/** The last stop of a Google Maps route, as far as it has a position: in the path, or else in its part of `data=`. */
export const LAST_STOP = [`^${AS_TEXT}`, "!1d{lng}!2d{lat}"];

export function lastStopOfRoute(link: string): string {
  const stops =
    /^[^/]*google\.[^/]+\/maps\/dir\/([^@?]*?)\/?(?:@|data=|\?|$)/.exec(link)?.[1]?.split("/") ?? [];
  // Each stop has a part that begins with `1m` and the number of its fields, which is 0 for one given by coordinates.
  const fields = link.split("!");
  const parts: string[] = [];
  for (let at = fields.findIndex((field) => field.startsWith("1m")); fields[at]?.startsWith("1m");) {
    const next = at + 1 + (Number(/^1m(\d+)/.exec(fields[at] ?? "")?.[1]) || 0);
    parts.push(fields.slice(at, next).join("!"));
    at = next;
  }
  return stops.length < 2 ? "" : `${stops.at(-1)}/${parts[stops.length - 1] ?? ""}`;
}

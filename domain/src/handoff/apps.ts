export type Platform = "ios" | "android" | "web";
export type AppKind = "maps" | "taxi";

/**
 * An app's links, by what they carry. `{address}`, `{name}`, `{lat}`, `{lng}` and `{app}` are filled in, encoded.
 * `bare` carries nothing: the address goes by the clipboard.
 */
export type Links = { text?: string; pin?: string; directions?: string; bare?: string };

export type HandoffApp = {
  id: string;
  kind: AppKind;
  name: { en: string; ko: string };
  /** Asked for on a phone to learn whether the app is there. Without one, it is offered where it serves. */
  scheme?: string;
  /** Where it is the usual choice. Left out, it serves everywhere. */
  countries?: string[];
  /** Where it goes before those that serve everywhere. */
  firstIn?: string[];
  /** On its maker's phones it goes before the others that serve everywhere. */
  builtInto?: Platform;
  /** Its link says that a pin is from GPS, and it moves the pin onto China's shifted maps. Others get text there. */
  shiftsPinInChina?: boolean;
} & Partial<Record<Platform, Links>>;

const phones = (links: Links) => ({ ios: links, android: links });
const everywhere = (links: Links) => ({ ...phones(links), web: links });
const list = (codes: string) => codes.split(" ");

const APPLE = {
  text: "https://maps.apple.com/?q={address}",
  pin: "https://maps.apple.com/?ll={lat},{lng}&q={name}",
  directions: "https://maps.apple.com/?daddr={lat},{lng}",
};
const baidu = (root: string, caller: string) => ({
  text: `${root}/geocoder?address={address}&${caller}`,
  pin: `${root}/marker?location={lat},{lng}&title={name}&content={address}&coord_type=wgs84&${caller}`,
});
const CITYMAPPER = "directions?endcoord={lat}%2C{lng}&endname={name}&endaddress={address}";
const UBER_PICKUP = "?action=setPickup&pickup=my_location";
const UBER_RIDE = `${UBER_PICKUP}&dropoff%5Blatitude%5D={lat}&dropoff%5Blongitude%5D={lng}&dropoff%5Bnickname%5D={name}&dropoff%5Bformatted_address%5D={address}`;

/** Adding an app is adding a row: the chooser and both platforms' declarations are made from this table. */
export const HANDOFF_APPS: HandoffApp[] = [
  {
    id: "naver",
    kind: "maps",
    name: { en: "Naver Map", ko: "네이버 지도" },
    scheme: "nmap",
    countries: ["KR"],
    firstIn: ["KR"],
    ...phones({
      text: "nmap://search?query={address}&appname={app}",
      pin: "nmap://place?lat={lat}&lng={lng}&name={name}&appname={app}",
      directions: "nmap://route/walk?dlat={lat}&dlng={lng}&dname={name}&appname={app}",
    }),
    web: { text: "https://map.naver.com/p/search/{address}" },
  },
  {
    id: "kakaomap",
    kind: "maps",
    name: { en: "KakaoMap", ko: "카카오맵" },
    scheme: "kakaomap",
    countries: ["KR"],
    firstIn: ["KR"],
    ...phones({
      text: "kakaomap://search?q={address}",
      pin: "kakaomap://look?p={lat},{lng}",
      directions: "kakaomap://route?ep={lat},{lng}&by=car",
    }),
    web: {
      text: "https://map.kakao.com/link/search/{address}",
      pin: "https://map.kakao.com/link/to/{name},{lat},{lng}",
    },
  },
  {
    id: "amap",
    kind: "maps",
    name: { en: "Amap", ko: "가오더 지도" },
    countries: ["CN"],
    firstIn: ["CN"],
    shiftsPinInChina: true,
    ...everywhere({
      text: "https://uri.amap.com/search?keyword={address}&callnative=1",
      pin: "https://uri.amap.com/marker?position={lng},{lat}&name={name}&coordinate=wgs84&callnative=1",
    }),
  },
  {
    id: "baidu",
    kind: "maps",
    name: { en: "Baidu Maps", ko: "바이두 지도" },
    scheme: "baidumap",
    countries: ["CN"],
    firstIn: ["CN"],
    shiftsPinInChina: true,
    ios: baidu("baidumap://map", "src=ios.{app}"),
    android: baidu("baidumap://map", "src=andr.{app}"),
    web: baidu("https://api.map.baidu.com", "output=html&src=webapp.lobbycall.lobbycall"),
  },
  {
    id: "google",
    kind: "maps",
    name: { en: "Google Maps", ko: "구글 지도" },
    ...everywhere({
      text: "https://www.google.com/maps/search/?api=1&query={address}",
      pin: "https://www.google.com/maps/search/?api=1&query={lat}%2C{lng}",
      directions: "https://www.google.com/maps/dir/?api=1&destination={lat}%2C{lng}",
    }),
  },
  {
    id: "apple",
    kind: "maps",
    name: { en: "Apple Maps", ko: "애플 지도" },
    firstIn: ["CN"],
    builtInto: "ios",
    ios: APPLE,
    web: APPLE,
  },
  {
    id: "geo",
    kind: "maps",
    name: { en: "This phone’s maps app", ko: "기본 지도 앱" },
    scheme: "geo",
    firstIn: ["CN"],
    android: { text: "geo:0,0?q={address}", pin: "geo:0,0?q={lat},{lng}({name})" },
  },
  {
    id: "tmap",
    kind: "maps",
    name: { en: "TMAP", ko: "티맵" },
    scheme: "tmap",
    countries: ["KR"],
    ...phones({
      text: "tmap://search?name={address}",
      pin: "tmap://route?goalx={lng}&goaly={lat}&goalname={name}",
    }),
  },
  {
    id: "waze",
    kind: "maps",
    name: { en: "Waze", ko: "웨이즈" },
    scheme: "waze",
    countries: list("BR FR IL MY US"),
    ...everywhere({
      text: "https://waze.com/ul?q={address}",
      pin: "https://waze.com/ul?ll={lat}%2C{lng}&navigate=yes",
    }),
  },
  {
    id: "citymapper",
    kind: "maps",
    name: { en: "Citymapper", ko: "시티매퍼" },
    scheme: "citymapper",
    countries: list("AT BE DE DK ES FR GB IT NL PT SE US"),
    ...phones({ pin: `citymapper://${CITYMAPPER}` }),
    web: { pin: `https://citymapper.com/${CITYMAPPER}` },
  },
  {
    id: "uber",
    kind: "taxi",
    name: { en: "Uber", ko: "우버" },
    scheme: "uber",
    countries: list(
      "AE AR AT AU BE BR CA CH CL CO CR CZ DE DO EC EE EG ES FI FR GB GR GT HK HR IE IN IT JP KE KR LT MX NG NL NO NZ PA PE PL PR PT QA RO SA SE SK TR TW US UY ZA",
    ),
    ...phones({ pin: `uber://${UBER_RIDE}`, bare: "uber://" }),
    web: { pin: `https://m.uber.com/ul/${UBER_RIDE}`, bare: `https://m.uber.com/ul/${UBER_PICKUP}` },
  },
  {
    id: "lyft",
    kind: "taxi",
    name: { en: "Lyft", ko: "리프트" },
    scheme: "lyft",
    countries: list("CA US"),
    ...phones({
      text: "lyft://ridetype?id=lyft&destination%5Baddress%5D={address}",
      pin: "lyft://ridetype?id=lyft&destination%5Blatitude%5D={lat}&destination%5Blongitude%5D={lng}",
    }),
    web: {
      pin: "https://ride.lyft.com/request?ride_type=lyft&destination=%40{lat}%2C{lng}",
      bare: "https://ride.lyft.com/request?ride_type=lyft",
    },
  },
  {
    id: "kakaot",
    kind: "taxi",
    name: { en: "Kakao T", ko: "카카오 T" },
    scheme: "kakaot",
    countries: ["KR"],
    firstIn: ["KR"],
    ...phones({ pin: "kakaot://taxi/set?dest_lat={lat}&dest_lng={lng}", bare: "kakaot://" }),
  },
  {
    id: "bolt",
    kind: "taxi",
    name: { en: "Bolt", ko: "볼트" },
    scheme: "bolt",
    countries: list("AT BE CZ DE EE ES FI FR GB GH HR HU IE KE LT LV NG NL NO PL PT RO SE SK UA ZA"),
    ...phones({ bare: "bolt://" }),
  },
  {
    id: "grab",
    kind: "taxi",
    name: { en: "Grab", ko: "그랩" },
    scheme: "grab",
    countries: list("ID MY PH SG TH VN"),
    ...phones({ bare: "grab://open?screenType=BOOKING" }),
  },
  {
    id: "freenow",
    kind: "taxi",
    name: { en: "FreeNow", ko: "프리나우" },
    scheme: "mytaxi",
    countries: list("DE ES GB IE IT"),
    ...phones({ bare: "mytaxi://" }),
  },
  {
    id: "didi",
    kind: "taxi",
    name: { en: "DiDi", ko: "디디" },
    scheme: "diditaxi",
    countries: list("AU CN JP MX"),
    ...phones({ bare: "diditaxi://" }),
  },
];

/** The schemes that a build must declare before it may ask whether their apps are installed. */
export function queriedSchemes(platform: Platform): string[] {
  return HANDOFF_APPS.flatMap((app) => (app[platform] && app.scheme) ?? []);
}

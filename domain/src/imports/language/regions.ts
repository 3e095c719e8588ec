import { findCountry } from "../../places/countries";
import { searchKey } from "../../places/searchKey";
import { zonesOfCountry } from "../../time/zones";

/** A state or a country, with the zone that most of it keeps. */
export type Region = { countryCode: string; state: string | null; timezone: string };

/** By country and zone: each state's letters, its name, and how newspapers shorten it. */
const STATES = {
  "US America/New_York": `CT/Connecticut/Conn, DC/District of Columbia, DE/Delaware/Del, FL/Florida/Fla, GA/Georgia,
    KY/Kentucky, MA/Massachusetts/Mass, MD/Maryland, ME/Maine, NC/North Carolina, NH/New Hampshire, NJ/New Jersey,
    NY/New York, OH/Ohio, PA/Pennsylvania/Penn, RI/Rhode Island, SC/South Carolina, VA/Virginia, VT/Vermont,
    WV/West Virginia/WVa`,
  "US America/Detroit": "MI/Michigan/Mich",
  "US America/Indiana/Indianapolis": "IN/Indiana/Ind",
  "US America/Chicago": `AL/Alabama/Ala, AR/Arkansas/Ark, IA/Iowa, IL/Illinois/Ill, KS/Kansas/Kan, LA/Louisiana,
    MN/Minnesota/Minn, MO/Missouri, MS/Mississippi/Miss, ND/North Dakota, NE/Nebraska/Neb, OK/Oklahoma/Okla,
    SD/South Dakota, TN/Tennessee/Tenn, TX/Texas/Tex, WI/Wisconsin/Wis/Wisc`,
  "US America/Denver": "CO/Colorado/Colo, MT/Montana/Mont, NM/New Mexico, UT/Utah, WY/Wyoming/Wyo",
  "US America/Boise": "ID/Idaho",
  "US America/Phoenix": "AZ/Arizona/Ariz",
  "US America/Los_Angeles": "CA/California/Calif, NV/Nevada/Nev, OR/Oregon/Ore, WA/Washington/Wash",
  "US America/Anchorage": "AK/Alaska",
  "US Pacific/Honolulu": "HI/Hawaii",
  "CA America/Toronto": "ON/Ontario/Ont, QC/Quebec/Que/PQ",
  "CA America/Vancouver": "BC/British Columbia",
  "CA America/Edmonton": "AB/Alberta/Alta",
  "CA America/Regina": "SK/Saskatchewan/Sask",
  "CA America/Winnipeg": "MB/Manitoba",
  "CA America/Halifax": "NS/Nova Scotia, NB/New Brunswick, PE/Prince Edward Island/PEI",
  "CA America/St_Johns": "NL/Newfoundland",
  "AU Australia/Sydney": "NSW/New South Wales, ACT",
  "AU Australia/Melbourne": "VIC",
  "AU Australia/Brisbane": "QLD/Queensland",
  "AU Australia/Adelaide": "SA/South Australia",
  "AU Australia/Perth": "WA/Western Australia",
  "AU Australia/Hobart": "TAS/Tasmania",
};

/** What lists of dates write for a country: its letters in sport or on cars, or its own name. */
const OTHER_NAMES = `AR/ARG, AT/A/AUT/Österreich, AU/AUS, BE/B/BEL/Belgique/België, BG/BUL, BR/BRA/Brasil, CA/CAN,
  CH/SUI/CHE/SWI/Schweiz/Suisse, CN/CHN, CZ/CZE, DE/D/GER/DEU/Deutschland, DK/DEN/DNK/Danmark, ES/E/ESP/SPA/España,
  FI/FIN/Suomi, FR/F/FRA, GR/GRE, HR/CRO, HU/H/HUN, IE/IRE/IRL/ROI/Eire/Republic of Ireland, IT/I/ITA/Italia, JP/JPN,
  KR/KOR, LU/L/LUX, MX/MEX, NL/NED/NLD/Nederland, NO/N/NOR/Norge, NZ/NZL, PL/POL/Polska, PT/P/POR/PRT, RO/ROU, RS/SRB, RU/RUS,
  SE/S/SWE/Sverige, SI/SLO, SK/SVK, US/United States of America,
  GB/GBR/ENG/SCO/SCT/WAL/NI/NIR, UA/UKR, TR/TUR, LV/LAT, LT/LTU, IS/ISL`;

/** A county stands for its country: Kent after Ramsgate is not the city near Seattle. */
const BRITISH_COUNTIES = `Aberdeenshire, Argyll, Ayrshire, Bedfordshire, Berkshire, Buckinghamshire, Bucks, Cambridgeshire,
  Carmarthenshire, Ceredigion, Cheshire, Cornwall, Cumbria, Derbyshire, Devon, Dorset, East Sussex, East Yorkshire, Essex,
  Fife, Gloucestershire, Gwynedd, Hampshire, Hants, Herefordshire, Hertfordshire, Herts, Isle of Wight, Kent, Lancashire,
  Lancs, Leicestershire, Lincolnshire, Lincs, Merseyside, Middlesex, Monmouthshire, Norfolk, North Wales, North Yorkshire,
  Northamptonshire, Northants, Northumberland, Nottinghamshire, Oxfordshire, Oxon, Pembrokeshire, Perthshire, Powys,
  Shropshire, Somerset, South Yorkshire, Staffordshire, Staffs, Suffolk, Surrey, Sussex, Tyne and Wear,
  Warwickshire, West Midlands, West Sussex, West Yorkshire, Wiltshire, Wilts, Worcestershire, Yorkshire`;
/** These are written with "Co." or "County" before them. */
const PREFIXED_COUNTIES = {
  IE: `Carlow, Cavan, Clare, Cork, Donegal, Dublin, Galway, Kerry, Kildare, Kilkenny, Laois, Leitrim, Limerick, Longford,
    Louth, Mayo, Meath, Monaghan, Offaly, Roscommon, Sligo, Tipperary, Waterford, Westmeath, Wexford, Wicklow`,
  GB: "Antrim, Armagh, Derry, Down, Durham, Fermanagh, Londonderry, Tyrone",
};

const namesIn = (list: string) => list.split(/,\s*/).map((names) => names.split("/"));

function wholeCountry(countryCode: string): Region[] {
  const [timezone] = zonesOfCountry(countryCode);
  return timezone ? [{ countryCode, state: null, timezone }] : [];
}

const regionsByKey = new Map<string, Region[]>();

function addRegions(names: string[], regions: Region[]): void {
  for (const key of names.map(searchKey))
    regionsByKey.set(key, [...(regionsByKey.get(key) ?? []), ...regions]);
}

for (const [group, list] of Object.entries(STATES)) {
  const [countryCode = "", timezone = ""] = group.split(" ");
  for (const names of namesIn(list)) addRegions(names, [{ countryCode, state: names[0] ?? null, timezone }]);
}
for (const [code = "", ...names] of namesIn(OTHER_NAMES)) addRegions(names, wholeCountry(code));
addRegions(namesIn(BRITISH_COUNTIES).flat(), wholeCountry("GB"));
for (const [code, list] of Object.entries(PREFIXED_COUNTIES))
  addRegions(
    namesIn(list).flatMap(([name]) => [`Co ${name}`, `County ${name}`]),
    wholeCountry(code),
  );

const COUNTY_KEYS = new Set(namesIn(BRITISH_COUNTIES).flat().map(searchKey));

export const isBritishCounty = (text: string): boolean => COUNTY_KEYS.has(searchKey(text));

/** All that the words may mean: "Minn." is one state, and "DE" is Delaware or Germany. */
export function regionsNamed(text: string): Region[] {
  const country = findCountry(text);
  return [...(regionsByKey.get(searchKey(text)) ?? []), ...(country ? wholeCountry(country.code) : [])];
}

export const liesIn = (place: Omit<Region, "timezone">, regions: Region[]): boolean =>
  regions.some(
    ({ countryCode, state }) => countryCode === place.countryCode && (!state || state === place.state),
  );

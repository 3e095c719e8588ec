import { hasHangul } from "./text";
import { anyOf, HOTEL_WORDS, VENUE_WORDS } from "./vocabulary";
import type { EventType } from "../../schemas/event";

const VEHICLES =
  "train, bus(s?es)?, van, (motor )?coach(es)?, taxi, cab, shuttle, transfert?, drive, eurostar, shinkansen, ktx, srt, tgv";
const ON_THE_WAY = `${VEHICLES}, car, ferry, runner, walk, return, back, head, travel, transport, ride`;
const KOREAN_VEHICLES = "버스, 기차, 열차, 택시, 차량, 신칸센, 복귀";

export const RIDE_WORDS = anyOf(ON_THE_WAY, KOREAN_VEHICLES);
export const DEPARTURE_WORDS = anyOf(
  "depart(ure|ing)?, leav(e|ing), wheels up, (wheels|bus(s?es)?) roll, (?<!(ready|dismissed|free)\\sto\\s)(go|head) (for |back )?home",
  "출 발",
);
const BOARDING_WORDS = anyOf("(re)?load(ing)?, board(ing)?, check out", "탑승, 체크 아웃");

/** "Go to the performance area" and "Performance uniforms on" come before the show. */
const FOR_THE_SHOW = "(area|site|field|gate|entrance|uniform|attire|outfit)";

/** Within a phrase the first that matches wins: a bus call is a call, and a van to the show is a journey. */
const TYPES: [EventType, RegExp][] = [
  [
    "pickup",
    anyOf(
      "pick up(?!\\syour\\s|\\s(uniform|instrument|ticket|lunch|badge|pass|key)), collection",
      "픽 업, 배차",
    ),
  ],
  [
    "call_time",
    anyOf(
      "call, (airport|flight|airline|student|artist|team) check in, check in (opens|closes|begins)",
      "집 합, 집결, 콜 타임, 로비 콜, 수속, 공항 체크 인",
    ),
  ],
  [
    "journey_ground",
    anyOf(
      `(?<!(arrive|report|be)\\s)(${ON_THE_WAY}, on the road)s? (to|from|home)`,
      "(?<!비행기 |항공 )이 동",
    ),
  ],
  [
    "journey_flight",
    anyOf(
      "(?<!^\\W*arriv.*)flight(?!\\s(arrives|lands)), fly, plane (departs|leaves), take off(?!\\s[a-z])",
      "항공, 비행, 출국, 귀국",
    ),
  ],
  ["journey_ground", DEPARTURE_WORDS],
  [
    "call_time",
    anyOf(
      `load (in|out), get (in|out), (sound|line|bed|room) check, rehears(e|al), doors, (house|hall|room) opens, curfew, check out,
       change over, set up, fit up, strike, focus, warm up, run (through|(the )?show), m&g, meet(ing)?, greet, breakfast, brunch,
       lunch, dinner, supper, meal, eat, banquet, catering, interview, press, promo, photo( shoot)?, picture, make up,
       report, practice, clinic, workshop, master class, briefing, (un|re)?load(ing)?, board(ing)?, pack, wake up,
       lights out, line up, assemble, gather, change, dress, award, attend, watch, listen, visit, sight seeing, free time,
       (guided|walking|city|campus) tour, registration, inspection, dismiss(al|ed)?, after (show|party), ends`,
      `리 허 설, 사운드 체크, 음향 체크, 입 장, 반 입, 반출, 철 수, 셋 업, 세팅, 설치, 체크 아웃, 퇴실, 하우스 오픈, 객석 오픈,
       식사, 조식, 중식, 석식, 점심, 회식, 메이크업, 분장, 인터뷰, 기자, 촬영, 연습, 스탠바이, 대기, 종료, 회의, 점검, 관광, 관람, 견학, 해산, 취침, 기상`,
    ),
  ],
  ["hotel_checkin", anyOf("check in(to)?", "체크 인, 입실, 투숙")],
  ["call_time", anyOf("arriv(e|al|ing), lands, eta", "도 착")],
  [
    "show",
    anyOf(
      `show( time|case)?, concert, gig, perform(ance(?!\\s${FOR_THE_SHOW})|ing(?!\\sarts))?, on stage, (?<=^\\s*)stage(?=\\s*$), stage time, set( time)?, festival, recital,
       matin[eé]e, curtain, headlin(e|er), support, opener, live, evensong, vespers, eucharist, mass(?=\\s(at|in|participation)\\b), worship, sing, we play,
       parade(?!\\s(block|line|formation|rehears)), contest, compet(e|ition), half time, step off`,
      "공 연(?! 장), 콘서트, 페스티벌, 팬 미팅, 사인회, 쇼케이스, 연주회, 음악회, 축제, 본 무대, 라이브, 회차, 생방송",
    ),
  ],
  // "Snack on the bus" is no ride.
  [
    "journey_ground",
    anyOf(`(?<!\\b(on|at|to|off)\\s((the|y?our)\\s)?)(${VEHICLES}), ferry, travel`, KOREAN_VEHICLES),
  ],
];

const NEXT_PHRASE = /[\t\n,;:(@–—]|\. | - | (?:and|&|at|with|for(?! home)|after|before|then|following) /i;
const ANY_TYPE_WORD = new RegExp(TYPES.map(([, words]) => words.source).join("|"), "gi");
const FILLERS =
  /\b(?:day|night|morning|afternoon|evening|time|hotel|lobby|band|crew|choir|group|full|final|first|second|early|late|home|house(?= show)|joint|public|private|free|solo|acoustic|release|record|album|radio|tv|tour|pre|production|tech(?:nical)?|dj|[ap]m)\b/gi;

/** "Walk to warm-up" and "Head to the buses" stay on the grounds. */
const SHORT_WALK =
  /\b(?:walk|head|return|back|leave|depart|travel)s? (?:(?:to|for) (?:the )?(?:bus(?:s?es)?|trailers?|trucks?|stands|bleachers|gym|gate|stage|(?:(?:band|choir|practice|football|baseball) )?(?:field|rooms?))(?= *(?:$|[^\w ]|and\b|to\b|for\b))|(?:(?:to|for) )?(?:\w+ )?warm[ -]?up)/i;
/** "Tidy up. You may leave when all is stowed" is no departure. */
const HOUSE_RULE =
  /(?<=\S )(?:you|they|students|parents|volunteers|everyone|anyone|no one) (?:may|must|should|can(?:not)?)\b[^.]*/gi;
/** "After the last performance, change out of uniform" is no show. */
const WHEN_CLAUSE = /^\W*(?:after|before|following|during|once|when|if) [^,.\t]+,(?= \p{L})/iu;
/** "Check in at the airport", "Luggage check-in", "Check in with your chaperone", "Students check in at the band room" */
const OTHER_DESK =
  /airport|flight|luggage|baggage|in with|(?:band|choir|orchestra|music) (?:room|hall)|school|\b(?:hs|gym)\b|cafeteria|stadium|contest|festival/i;
/** "High School Band Contest" is no school. */
const ENDS_IN_EVENT = / (?:concert|contest|competition|recital|performance|banquet)$/i;

/** The first phrase with a touring word decides: "Load bus – concert wear" is no show. */
export function typeOf(written: string): EventType | null {
  const text = written.replace(HOUSE_RULE, "").replace(WHEN_CLAUSE, "");
  if (SHORT_WALK.test(text)) return "call_time";
  for (const phrase of text.split(NEXT_PHRASE)) {
    const type = TYPES.find(([, words]) => words.test(phrase))?.[0];
    if (!type) continue;
    const [sentence = ""] = text.split(/\. |\(|\b(?:for|before|prior)\b/i);
    // "Board coaches and depart"
    const setsOff =
      DEPARTURE_WORDS.test(sentence) || / (?:and|&) (?:transfer|travel|head|drive|return) /i.test(sentence);
    if (BOARDING_WORDS.test(phrase) && setsOff) return "journey_ground";
    // "Arrive at the Hilton and check in"
    if (/\barriv/i.test(phrase) && HOTEL_WORDS.test(text) && /check[ -]?in/i.test(text))
      return "hotel_checkin";
    const isOtherDesk = OTHER_DESK.test(text) && !HOTEL_WORDS.test(text);
    return type === "hotel_checkin" && isOtherDesk ? "call_time" : type;
  }
  return null;
}

/** "Speeches and final concert" opens as a call would, but may as well be the show. */
export const endsInShow = (text: string): boolean =>
  typeOf(/ (?:and|&) (.*)/i.exec(text)?.[1] ?? "") === "show";

/** "Evening concert" and "Drive to Leeds" say what happens. "Live Music Hall" and "Roskilde Festival" are names. */
export function isActivity(text: string): boolean {
  if (!typeOf(text)) return false;
  if (hasHangul(text)) return !VENUE_WORDS.test(text);
  if (ENDS_IN_EVENT.test(text)) return true;
  const ownWords = text.replace(ANY_TYPE_WORD, "").replace(FILLERS, "");
  return (
    !/\p{Lu}/u.test(ownWords) || / (?:to|for|from|with) /i.test(text) || /^\S+(?: \p{Ll}\S*)+$/u.test(text)
  );
}

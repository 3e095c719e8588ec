/** English terms match as whole words. Korean ones take endings and loose spacing, so they match anywhere. */
export function anyOf(english: string, korean: string): RegExp {
  const terms = (list: string, space: string) => list.trim().split(/,\s*/).join("|").replaceAll(" ", space);
  return new RegExp(`\\b(?:${terms(english, "[ -]?")})s?(?![\\wÀ-ſ])|${terms(korean, " ?")}`, "i");
}

export const VENUE_WORDS = anyOf(
  `\\w*halle?, \\w*theat(re|er), th[eé][aâ]tre, teatro, arena, [ck]lub, stadi(um|on), cent(re|er), ballroom, room,
   auditori(um|o), academy, \\w*dome, park, studio, lounge, bar, pub, tavern, saloon, caf[eé], cabaret, brewery, brewing,
   winery, casino, gallery, museum, library, pavilion, opera, house, \\w*haus, bowl, coliseum, garden, forum, palace,
   palais, sala, salle, fairground, field, fieldhouse, church, cathedral, chapel, abbey, minster, basilica, temple,
   \\w*kirche, lutheran, methodist, presbyterian, baptist, episcopal, umc, gym, gymnasium, cafeteria, university,
   college, school, h\\.?s, pac, mall, station, airport`,
  "홀(?![가-힣]), 센터, 극장, 회관, 문화관, 체육관, 경기장, 아레나, 돔, 클럽, 공원, 전당, 스타디움, 학교, 교회, 성당, 광장",
);
/** An "artist in residence" is no hotel. */
export const HOTEL_WORDS = anyOf(
  `h[oô]tel, hostel, motel, inn, suites, resort, lodge, guest house, apartment, ryokan, marriott, hilton, hyatt,
   sheraton, westin, radisson, novotel, ibis, mercure, ramada, wyndham, double tree, crowne plaza, best western,
   travelodge, la quinta, (?<!(?<!check)\\Win\\W)residence`,
  "호텔(?!식), 숙소, 리조트, 게스트 하우스, 펜션, 레지던스",
);
export const AIRPORT_WORDS = anyOf("airport, intl, international, terminal, T\\d", "공항");
export const STATION_WORDS = anyOf(
  `station, hbf, \\w*bahnhof, zob, centraa?le?, gare, termini, terminal, junction, jn, bus (stop|stand), nord, midi, zuid,
   pancras, euston, paddington, king['’]?s cross, piccadilly, waverley, sants, atocha`,
  "역(?![가-힣]), 터미널",
);
export const FESTIVAL_WORDS = anyOf("\\w*fest(ival\\w*)?, open air", "페스티벌, 축제");

/** A game at which a school's band plays: "FB Home", "Away game". */
export const FIXTURE = /\b(?:FB|football|basketball)\W+(?:home|away|game|vs)\b|\b(?:home|away) game\b/i;

export const ARRIVAL_WORDS = anyOf("arr, arriv(e|al|ing), land(ing)?, eta, until, end, finish", "도착, 종료");
export const UNDECIDED = anyOf("tb[acd], to be (confirmed|announced|determined)", "미정, 미확정, 추후 공지");
export const TENTATIVE = anyOf(
  "approx(imate(ly)?)?, estimated, tentative, provisional, possible",
  "예정, 가안",
);

/** "CANCELLED", but not "if cancelled", or the "postponed from May" of a show that does take place. */
export const CANCELLED =
  /(?<!\b(?:if|unless|be|is) )\b(?:cancell?ed|cxld?|postponed|called off)\b(?! from)|(?:취소|연기)됨?(?![가-힣/]| [시불가및수])/i;

/** A day of a routing on which nothing is played: "OFF", "Day off", "Travel", "Drive day". */
export const NO_SHOW = anyOf(
  "day off, (off|free|rest|travel|drive|driving|fly) day, no show, (?<=^|\\t|[-–—:]\\s)(off|dark|travel|transit)(?=\\s*($|[\\t\\n(/–—-])), (?<=^|\\t)(avail(able)?|open date)(?=$|\\t)",
  "휴무, 휴식, 자유 일정, 이동일",
);

/** Dates and times beside these words are about the paper or the audience, not the touring party: "Office hours", "단풍 시기:". */
export const ASIDE_WORDS = anyOf(
  `issued?, printed, updated?, revised, rev(?=\\W+\\d), created, generated, posted, published, as of, sent(?=:), booked on,
   (booking|confirmation|purchase|ticketing|print) date, date of (booking|change|birth), (on|pre|general|public) sale, vorverkauf, deadline, due, valid, expir(e|y), cancellation,
   invoice, copyright, (order|payment) (date|time), (opening|office|business) hours`,
  `작성, 발행, 발급, 수정일, 업데이트, 예약일, 예매, (인증|신청|응모|접수|판매) 기간, 배송, 발송, 티켓 오픈, 마감, 환불, 생년월일,
   (접수|주문|결제) (시간|일시), (영업|상담|업무) 시간, 시기(?=\\s?:)`,
);

/** Words of a heading over a list, which is no venue however it is set. */
export const HEADING_WORDS = anyOf(
  "tour, dates, shows, gigs, itinerary, schedule, timeline, agenda, season, calendar, upcoming, comment, contact",
  "투어, 일정, 안내",
);

/** What a list of dates adds for the fans: "Buy tickets", "SOLD OUT", "$12 adv", "21+", a link or a phone number. */
export const SALES_TALK = new RegExp(
  [
    /\b(?:(?:buy |get |few |low )?(?:tickets?|tix)(?: here| left| available)?|sold[ -]out|(?:event|more) info|rsvp|vip)\b/,
    /\b(?:all[ -]ages|free (?:entry|admission)|(?:new|extra|added) (?:date|show)|just added|notify me)\b|매진/,
    /(?<=^|[\t\n,(|–-] ?)(?:free|info|details|map)!?(?= ?(?:$|[\t\n,)|]))/,
    /[$€£] ?\d[\d.,]*(?: ?(?:adv(?:ance)?|dos|door)\b)?|\b(?:1[4-9]|21) ?\+/,
    /(?:https?:|www\.)\S+|\b[\w.@-]+\.(?:com|org|net)\b(?! (?:arena|cent|stadium|theat|amphi|pavilion))\S*|\(?\b\d{3}[). -]+\d{3}[. -]\d{4}\b|\+\d[\d ()-]{7,}\d/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "gi",
);

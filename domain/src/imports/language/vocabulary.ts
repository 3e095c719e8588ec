import type { EventType } from "../../schemas/event";

/** English terms match as whole words. Korean ones take endings and loose spacing, so they match anywhere. */
function anyOf(english: string, korean: string): RegExp {
  const terms = (list: string, space: string) => list.trim().split(/,\s*/).join("|").replaceAll(" ", space);
  return new RegExp(`\\b(?:${terms(english, "[ -]?")})s?\\b|${terms(korean, " ?")}`, "i");
}

const VEHICLES =
  "train, bus, van, coach, taxi, cab, shuttle, transfert?, drive, eurostar, shinkansen, ktx, srt, tgv";

/** The first that matches wins: a bus call is a call, and a van to the show is a journey. */
const TYPES: [EventType, RegExp][] = [
  ["pickup", anyOf("pick up, collection", "픽 업, 배차")],
  [
    "call_time",
    anyOf(
      "call, (airport|flight|airline) check in, check in (opens|closes|at airport)",
      "집 합, 집결, 콜 타임, 로비 콜, 수속, 공항 체크 인",
    ),
  ],
  [
    "journey_ground",
    anyOf(`(${VEHICLES}, car, ferry, runner, walk, return|back) (to|from)`, "(?<!비행기 |항공 )이 동"),
  ],
  [
    "call_time",
    anyOf(
      `load (in|out), get (in|out), (sound|line) check, rehears(e|al), doors, house opens, curfew, check out,
       change over, set up, fit up, strike, focus, warm up, run through, meet (&|and|n) greet, m&g, meeting,
       breakfast, lunch, dinner, catering, interview, press, promo, photo shoot, make up, report`,
      `리 허 설, 사운드 체크, 음향 체크, 입 장, 반 입, 반출, 철 수, 셋 업, 세팅, 설치, 체크 아웃, 퇴실, 하우스 오픈, 객석 오픈,
       식사, 조식, 중식, 석식, 점심, 회식, 메이크업, 분장, 인터뷰, 기자, 촬영, 연습, 스탠바이, 대기, 종료`,
    ),
  ],
  ["hotel_checkin", anyOf("check in(to)?", "체크 인, 입실, 투숙")],
  ["journey_flight", anyOf("flight, fly", "항공, 비행, 출국, 귀국")],
  [
    "show",
    anyOf(
      "show( time|case)?, concert, gig, performance, on stage, stage time, set, festival, recital, matin[eé]e, curtain, headlin(e|er), support, opener, live",
      "공 연(?! 장), 콘서트, 페스티벌, 팬 미팅, 사인회, 쇼케이스, 연주회, 음악회, 축제, 본 무대, 라이브, 회차, 생방송",
    ),
  ],
  [
    "journey_ground",
    anyOf(
      `${VEHICLES}, ferry, travel, depart(ure)?, leave`,
      "출 발, 버스, 기차, 열차, 택시, 차량, 신칸센, 복귀",
    ),
  ],
];

export function typeOf(text: string): EventType | null {
  return TYPES.find(([, words]) => words.test(text))?.[0] ?? null;
}

export const VENUE_WORDS = anyOf(
  "hall, theat(re|er), arena, club, stadium, cent(re|er), ballroom, room, auditorium, academy, dome, park, studio, lounge, bar, pavilion, opera, church, gym, university, station, airport",
  "홀(?![가-힣]), 센터, 극장, 회관, 체육관, 경기장, 아레나, 돔, 클럽, 공원, 전당, 스타디움, 대학교",
);
export const HOTEL_WORDS = anyOf("hotel, hostel, motel, inn, suites, resort", "호텔, 숙소, 리조트");
export const ARRIVAL_WORDS = anyOf("arr, arriv(e|al|ing), land(ing)?, eta, until, end, finish", "도착, 종료");
export const UNDECIDED = anyOf("tb[acd], to be (confirmed|announced)", "미정, 미확정, 추후 공지");
export const TENTATIVE = anyOf(
  "approx, tentative, provisional, possible, cancell?ed, postponed",
  "예정, 가안, 취소, 연기",
);
export const NO_EVENT = anyOf(
  "day off, off day, free day, rest day, no show, (?<=^|\\t|[-–—] )off(?=\\s*$)",
  "휴무, 휴식일, 자유 일정",
);

/** Dates and times beside these words are about the paper or the audience, not the touring party. */
export const ASIDE_WORDS = anyOf(
  `issued?, printed, updated, revised, rev, created, generated, posted, as of, sent(?=:), booked on, booking date,
   date of (booking|change|birth), on sale, pre sale, deadline, due, valid, expir(e|y), cancellation, invoice`,
  "작성, 발행, 발급, 수정일, 업데이트, 예약일, 예매, 배송, 발송, 티켓 오픈, 마감, 환불, 생년월일",
);

/** What a list of dates adds for the fans. */
export const SALES_TALK =
  /\b(?:(?:buy |get )?tickets?|sold[ -]out|(?:event|more) info|rsvp)\b|https?:\S+|매진/gi;

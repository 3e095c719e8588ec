/** What a column's heading, or the word before a colon, says about its value. */
const LABELS = {
  date: "(event|show|tour|travel|flight|departure)?dates?|day|daydate|datetime|when|날짜|일자|요일|(공연|행사|연주회?)?(일시|일자?|기간)|(출발|탑승)일자?",
  time: "(local|start)?times?|starts?|begins?|시간|시각|시작(시간)?",
  end: "ends?|endtime|finish|until|종료(시간)?",
  city: "(event)?city|city(state|st|country)|town|market|(공연)?(도시|지역)",
  region: "(event)?country|state|st|국가",
  venue: "(event)?venue(name|info(rmation)?|details)?|theat(re|er)|(공연|행사|연주회?)장(소|명|정보)?",
  place: "place|location|where|장소|위치",
  address: "(venue|hotel)?address1?|(공연장|숙소|호텔)?주소",
  hotel:
    "(band|crew|tonights)?hotel(name|info(rmation)?|details)?|accommodation|lodging|property|(숙소|호텔|숙박)(명|정보)?",
  title:
    "event(title)?|activity|item|description|details|what|schedule|program(me)?|type|(세부|주요)?(일정|내용)|구분|항목|공연명",
  notes: "notes?|remarks?|comments?|status|비고|메모|참고|상태",
  flight: "(flight|flt)(no|number)?|편명|항공편(명|번호)?",
  carrier: "airline|carrier|항공사",
  from: "from|origin|dep|etd|leaves|depart(s|ing|ure)?(time)?|출발(지|시간|시각|공항)?",
  to: "to|destination|arr|eta|arriv(es?|ing|al)(time)?|도착(지|시간|시각|공항)?",
  route: "route|routing|sector|구간|교통편|노선|여정",
  checkIn: "checkin(date)?|arrivaldate|(체크인|입실)(일|날짜)?",
  checkOut: "checkout(date)?|(체크아웃|퇴실)(일|날짜)?",
  other:
    "no|cap|capacity|tel|phone|email|contacts?|promoter|tickets?|admission|fee|price|duration|distance|boarding(time)?|wifi|weather|번호|연락처|담당자?|문의|주최|주관|인원|소요시간|관람(시간|등급|연령)|러닝타임|(티켓)?가격|탑승(시간|시각)",
};

export type LabelRole = keyof typeof LABELS;

const PATTERNS = Object.entries(LABELS).map(
  ([role, words]) => [role as LabelRole, new RegExp(`^(?:${words})$`)] as const,
);

/** A label without its case, spacing, bullet or number in a list. */
const labelKey = (label: string): string =>
  label.toLowerCase().replace(/^(\d+|[가나다라마])[.)] |[^\p{L}\p{N}]/gu, "");

export function roleOf(label: string): LabelRole | null {
  const key = labelKey(label);
  return PATTERNS.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}

/** "Venue: Lido" as its two halves. The colon of a time is none. */
export function splitAtColon(text: string): { label: string; value: string } | null {
  const [, label, value = ""] = /^([^:]{1,40}?)\s*:(?!(?<=\d:)\d\d)\s*(.*)$/.exec(text) ?? [];
  return label ? { label, value } : null;
}

/** Whether a text begins with a label that we know, and its colon. */
export const opensWithLabel = (text: string): boolean => roleOf(splitAtColon(text)?.label ?? "") !== null;

import { wordsOf } from "../places/searchKey";

// The words of any show day's running order. A title of only these names no place, whatever a crew calls its hotel.

const ENGLISH = new Set(
  wordsOf(`the and at in on off out up for of to with from all am pm early late first second last final main
  morning afternoon evening night min minute hour 1st 2nd 3rd green
  load loadin loadout unload get set setup fit build strike rig rigging derig focus patch backline production prep
  sound soundcheck audio light lighting lx video monitor foh pa tech technical line check test tuning pyro camera
  rehearsal run through dress warm changeover change over standby call time start end finish arrive arrival depart departure
  door house open opening close show showtime concert gig performance matinee stage onstage support opener headliner act dj
  interval intermission encore curfew break dark quiet after aftershow clear venue hall dock backstage dressing room
  breakfast brunch lunch dinner meal catering buyout food coffee hair make makeup wardrobe runner truck bus parking
  meet meeting greet vip fan signing photo shoot press media radio tv interview promo filming merch merchandise guest list
  security safety fire briefing walk walkthrough settlement box office event
  party team group band crew artist dancer cast staff local orchestra choir management`),
);

/** Korean runs them together, as in 사운드체크. */
const KOREAN =
  wordsOf(`및 전체 본 반입 반출 철수 상차 하차 로드 인 아웃 셋업 세팅 설치 리깅 장비 악기 무대 음향 조명 영상 특효
  사운드 라인 체크 점검 테크 카메라 드레스 리허설 연습 준비 대기 스탠바이 콜 타임 집합 시작 종료 마감 도착 출발 전환
  하우스 객석 도어 오픈 관객 입장 퇴장 공연 콘서트 쇼 오프닝 게스트 인터미션 앙코르 앵콜 커퓨 휴식 회차 부
  아침 점심 저녁 조식 중식 석식 식사 케이터링 헤어 메이크업 분장 의상 팬 미팅 사인회 포토 사진 촬영 기자 라디오 인터뷰
  굿즈 판매 보안 안전 소방 회의 브리핑 정산 일정 팀 조 밴드 크루 아티스트 댄서 스태프 출연진`);

const USUAL = new RegExp(`^(?:[a-d]|\\d\\d?(?:[ap]m)?)?(?:${KOREAN.join("|")})*$`);

/** Takes a word as `wordsOf` gives it. A party's letter, a small number and an hour count too. */
export const isShowDayWord = (word: string): boolean =>
  ENGLISH.has(word) || ENGLISH.has(word.replace(/s$/, "")) || USUAL.test(word);

import { LIMITS } from "@lobbycall/domain/limits";

import { review } from "./review";
import { sheet } from "./sheet";
import type { imports as english } from "../en/imports";
import type { Korean } from "../korean";

export const imports: Korean<typeof english> = {
  title: "일정표 가져오기",
  choose: {
    title: "입력 없이 파일 하나로",
    text: "에이전시에서 받은 PDF나 일정표 사진을 올려 주세요. 초안을 확인한 뒤에 저장돼요.",
    limits: `한국어나 영어로 된 PDF, JPG, PNG, HEIC 파일을\n${LIMITS.fileBytes / 2 ** 20}MB, ${LIMITS.importPages}쪽까지 읽어요.`,
    unfinished: "이어서 하기",
    states: { analyzing: "읽는 중", review: "검토 대기", failed: "읽지 못함" },
  },
  uploading: "파일을 올리고 있어요",
  reading: {
    title: "일정표를 읽고 있어요",
    waiting: "차례를 기다리는 중",
    page: "{{pages}}쪽 중 {{page}}쪽",
    drafting: "초안을 만드는 중",
    mayLeave: "이 화면을 나가도 괜찮아요. 초안은 일정표 가져오기에서 다시 열 수 있어요.",
  },
  failed: { title: "초안을 만들지 못했어요", another: "다른 파일 고르기" },
  closed: { saved: "투어로 저장했어요", discarded: "삭제한 초안이에요", open: "투어 열기" },
  unavailable: "초안을 열지 못했어요",
  review,
  sheet,
  discard: {
    title: "초안을 삭제할까요?",
    text: "초안과 올린 파일이 모두 삭제돼요.",
    confirm: "초안 삭제",
  },
  document: {
    title: "AI로 읽기",
    reading: "문서를 읽고 있어요",
    failed: "문서를 읽지 못했어요",
    check: "문서와 맞는지 확인해 주세요. 아직 저장 전이에요.",
    readOnly: "문서와 맞는지 확인해 주세요. 문서를 수정할 수 있는 사람만 저장할 수 있어요.",
    again: "새 파일 읽기",
    replaced: "읽은 뒤에 파일이 교체됐어요.",
    dateExample: "예: 2027-03-05",
    view: "문서 보기",
    more: "모든 항목 보기",
    keep: "문서에 저장",
    kept: "문서에 저장했어요",
  },
  fields: {
    passenger: "탑승객·투숙객",
    flightNumber: "항공편",
    from: "출발지",
    to: "도착지",
    date: "날짜",
    time: "출발 시각",
    seat: "좌석",
    hotel: "숙소",
    address: "주소",
    checkIn: "체크인",
    checkOut: "체크아웃",
    bookingReference: "예약 번호",
  },
};

import type { practice as english } from "../en/practice";
import type { Korean } from "../korean";

export const practice: Korean<typeof english> = {
  offer: {
    title: "샘플 투어로 연습해 보세요",
    text: "픽업 찾기, 변경 사항 확인, 티켓 열기. 세 단계면 끝나고 1분도 안 걸려요.",
    start: "연습 시작",
  },
  label: "연습 · 샘플 투어",
  skip: "건너뛰기",
  next: "다음",
  replay: "다시 하기",
  step: "{{total}}단계 중 {{number}}단계",
  steps: {
    pickup: {
      title: "픽업을 찾아보세요",
      text: "다음 이동은 늘 맨 위 카드에 있어요. 시간과 장소, 가는 방법까지 한눈에 보여요.",
      next: "다음: 변경 사항 보기",
    },
    change: {
      title: "픽업 시간이 바뀌었어요",
      text: "종 버튼을 누르면 이 목록이 열려요. 이전 시간에는 줄이 그어지고 새 시간은 굵게 보여요.",
      next: "다음: 티켓 열기",
    },
    ticket: {
      title: "인터넷 없이도 열리는 티켓",
      text: "맨 위 카드에서 한 번만 누르면 돼요. 미리 기기에 저장해 두면 어디서든 열려요.",
      next: "연습 마치기",
    },
  },
  sample: {
    tour: "샘플 투어",
    manager: "박민재",
    city: "서울",
    pickup: "인천공항행 차량 픽업",
    lobby: "마루 호텔 1층 로비",
    hotelAddress: "서울 마포구 양화로 112",
    flight: "로스앤젤레스행 KE017",
    from: "인천공항 (ICN)",
    fromAddress: "인천 중구 제2터미널대로 446",
    to: "로스앤젤레스 공항 (LAX)",
    ticket: "샘플 항공권",
  },
};

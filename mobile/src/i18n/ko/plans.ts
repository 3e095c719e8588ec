import type { plans as english } from "../en/plans";
import type { Korean } from "../korean";

export const plans: Korean<typeof english> = {
  title: "로비콜 프리미엄",
  names: { premium: "프리미엄", legacy_paid: "기존 유료 플랜" },
  status: {
    free: "무료 플랜에서 투어 {{limit}}개 중 {{used}}개를 쓰고 있어요.",
    premium: "프리미엄을 이용 중이에요.",
    premiumUntil: "{{date}}까지 프리미엄을 이용할 수 있어요.",
    legacy: "기존 유료 플랜이 유지돼요. 무제한 투어와 AI 기능을 그대로 쓸 수 있어요.",
    legacyWithoutAi: "기존 유료 플랜이 유지돼요. 투어는 무제한으로 만들 수 있어요.",
    needsSlot: "투어 하나를 보관하거나 무제한으로 바꿔 보세요.",
    overLimit: "기존 투어는 계속 쓸 수 있어요. 새로 만들려면 몇 개를 보관하거나 무제한으로 바꿔 보세요.",
    needsAi: "AI로 가져오고 읽으려면 프리미엄이 필요해요.",
  },
  benefits: {
    tours: { title: "투어 무제한", sub: "투어 중에도 다음 시즌을 준비해요" },
    import: { title: "일정표 가져오기", sub: "PDF나 사진으로 AI가 초안을 만들어요" },
    reading: { title: "AI로 티켓 읽기", sub: "입력 없이 내용만 확인하면 돼요" },
  },
  period: "결제 주기",
  yearly: {
    title: "연간",
    billed: "매년 결제",
    subscribe: "연 {{price}}에 구독하기",
    renews: "해지할 때까지 매년 자동으로 갱신돼요.",
  },
  monthly: {
    title: "월간",
    billed: "매월 결제",
    subscribe: "월 {{price}}에 구독하기",
    renews: "해지할 때까지 매월 자동으로 갱신돼요.",
  },
  perMonth: "월 {{price}}",
  saving: "{{percent}}% 할인",
  staysFree: "일정, 이동, 문서, 크루 기능은 계속 무료예요.",
  notSold: "이 버전에서는 플랜을 판매하지 않아요. 프리미엄은 팀 서버 운영자에게 요청해 주세요.",
  restore: "구매 복원",
  restorable: "이 계정에 아직 반영되지 않은 구독이 있어요. 구매 복원을 눌러 주세요.",
  outcomes: {
    purchased: "프리미엄 구독을 시작했어요.",
    refused: "결제가 거절됐어요. 플랜은 그대로예요.",
    restored: "구독을 복원했어요.",
    none: "복원할 구독이 없어요.",
  },
};

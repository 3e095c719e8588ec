import { inviteLink } from "@lobbycall/domain/crew/inviteLink";
import { INVITE_LIFE_MS } from "@lobbycall/domain/crew/invites";
import type { InvitedRole } from "@lobbycall/domain/schemas/member";
import { DAY } from "@lobbycall/domain/time/dates";

import { mailTemplate } from "../../platform/mail/template";

type Facts = {
  inviterName: string | null;
  tourName: string;
  role: InvitedRole;
  inviteCode: string;
  publicUrl: string;
};

const DAYS = INVITE_LIFE_MS / DAY;
const ENGLISH_ROLES = { editor: "an editor", member: "a member", promoter: "a promoter" };
const KOREAN_ROLES = { editor: "편집자", member: "멤버", promoter: "프로모터" };

export const inviteMail = mailTemplate<Facts>({
  en: (facts) => ({
    subject: `Join ${facts.tourName} on Lobbycall`,
    paragraphs: [
      `${facts.inviterName ?? "The tour manager"} has invited you to ${facts.tourName} as ${ENGLISH_ROLES[facts.role]}.`,
      `Open this link to see the itinerary:\n${inviteLink(facts.publicUrl, facts.inviteCode)}`,
      `Or, in the Lobbycall app, choose Tours › Join with code and enter ${facts.inviteCode}.`,
      `The invite works once, for ${DAYS} days.`,
    ],
  }),
  ko: (facts) => ({
    subject: `로비콜 투어 초대: ${facts.tourName}`,
    paragraphs: [
      `${facts.inviterName ?? "투어 매니저"} 님이 ‘${facts.tourName}’에 ${KOREAN_ROLES[facts.role]}로 초대했어요.`,
      `아래 링크를 열면 일정을 볼 수 있어요.\n${inviteLink(facts.publicUrl, facts.inviteCode)}`,
      `로비콜 앱의 투어 › 코드로 참여에서 초대 코드를 입력해도 돼요: ${facts.inviteCode}`,
      `초대는 ${DAYS}일 안에 한 번만 쓸 수 있어요.`,
    ],
  }),
});

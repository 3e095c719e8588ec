import { mailTemplate } from "../../platform/mail/template";

/** The code is in the subject, so that it can be read off a lock screen. */
export const codeMail = mailTemplate<{ code: string; minutes: number }>({
  en: ({ code, minutes }) => ({
    subject: `${code} is your Lobbycall sign-in code`,
    paragraphs: [
      `Your sign-in code is ${code}.`,
      `It works once, for ${minutes} minutes. If you did not ask for it, you can ignore this mail.`,
    ],
  }),
  ko: ({ code, minutes }) => ({
    subject: `로비콜 로그인 코드 ${code}`,
    paragraphs: [
      `로그인 코드: ${code}`,
      `${minutes}분 안에 한 번만 쓸 수 있어요. 요청한 적이 없다면 이 메일은 무시하셔도 돼요.`,
    ],
  }),
});

import type { Locale } from "@lobbycall/domain/schemas/user";

import type { Mail } from "./mailer";

type Wording<Facts> = (facts: Facts) => { subject: string; paragraphs: string[] };

/** A kind of mail. It does not compile until it is worded in every language. */
export function mailTemplate<Facts>(
  wordings: Record<Locale, Wording<Facts>>,
): (facts: Facts & { to: string; locale: Locale }) => Mail {
  return (facts) => {
    const { subject, paragraphs } = wordings[facts.locale](facts);
    return { to: facts.to, subject, text: paragraphs.join("\n\n") };
  };
}

import { callLink, messageLink } from "@lobbycall/domain/phones/phone";
import { useTranslation } from "react-i18next";

import { openLink } from "../../device/links";
import { useToast } from "../ui/useFeedback";

const LINKS = { call: callLink, message: messageLink };
export type PhoneAction = keyof typeof LINKS;

/** Hands a number to the phone's dialler or its messages. A tablet may have neither. */
export function usePhoneLinks(): (action: PhoneAction, phone: string) => Promise<void> {
  const { t } = useTranslation();
  const say = useToast();
  return async (action, phone) => {
    if (!(await openLink(LINKS[action](phone)))) say(t("contacts.cannotOpen", { phone }), { failed: true });
  };
}

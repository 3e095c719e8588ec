import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type PhoneAction, usePhoneLinks } from "../../hooks/contacts/usePhoneLinks";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";

const ICONS = { call: "call", message: "chatbubble-outline" } as const;

/** Without a phone, the buttons take no room. */
type Person = { name: string | null; phone: string | null };

type Props = Person & {
  action: PhoneAction;
  /** `icon` is for a crowded row, and `wide` shares a line with other buttons. */
  variant: "icon" | "small" | "wide";
};

export function PhoneButton({ action, variant, name, phone }: Props): ReactElement | null {
  const { t } = useTranslation();
  const open = usePhoneLinks();
  if (!phone) return null;
  const spoken = t(`contacts.${action}.named`, { name: name ?? phone });
  const shared = { icon: ICONS[action], onPress: () => open(action, phone) };
  if (variant === "icon") return <IconButton {...shared} kind="tint" label={spoken} />;
  return (
    <Button
      {...shared}
      label={t(`contacts.${action}.label`)}
      aria-label={spoken}
      size={variant === "small" ? "small" : "medium"}
      grow={variant === "wide"}
    />
  );
}

export function CallAndMessage(person: Person): ReactElement | null {
  if (!person.phone) return null;
  return (
    <Row wrap align="stretch">
      <PhoneButton {...person} action="call" variant="wide" />
      <PhoneButton {...person} action="message" variant="wide" />
    </Row>
  );
}

import { type End, END_FIELDS } from "@lobbycall/domain/handoff/place";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Doubted, isDoubted } from "./Doubted";
import { usePlace } from "../../hooks/handoff/usePlace";
import { addressUnderName } from "../../utils/eventText";
import { AddressActions } from "../handoff/AddressActions";
import { LocalAddress } from "../handoff/LocalAddress";
import { Column, Row } from "../ui/Layout";
import { UnconfirmedTag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = { event: TourEvent; end: End; caption?: string; variant: "full" | "row" };

export function PlaceBlock({ event, end, caption, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { name, address } = END_FIELDS[end];
  const place = usePlace(event, end);
  return (
    <Column gap={10} testID={`place-${end}`}>
      <Column gap={2}>
        {caption !== undefined && <Text font="caption">{caption}</Text>}
        {event[name] !== null && (
          <Doubted event={event} flags={[name]}>
            <Text font={variant === "full" ? "h3" : "h4"}>{event[name]}</Text>
          </Doubted>
        )}
        <Row wrap gap={6}>
          <Text selectable>
            {addressUnderName({ name: event[name], address: event[address] }) ??
              place.localAddress ??
              t("event.noAddress")}
          </Text>
          {(event[address] === null || isDoubted(event, [address])) && <UnconfirmedTag />}
        </Row>
        {place.address !== null && place.localAddress !== null && (
          <LocalAddress place={place} text={place.localAddress} />
        )}
      </Column>
      <AddressActions event={event} end={end} variant={variant} />
    </Column>
  );
}

import { type Hotel, hotelOf } from "@lobbycall/domain/day/hotel";
import { dateOf } from "@lobbycall/domain/time/dates";
import { endsOnDateAlone } from "@lobbycall/domain/time/eventTimes";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Detail, EndAddress } from "./Detail";
import { useFormat } from "../../hooks/app/useFormat";
import { useOpenEvent } from "../../hooks/event/useOpenEvent";
import type { TourDay } from "../../hooks/today/useTourDay";
import { EVENT_LOOKS } from "../../theme/eventTypes";
import { momentText } from "../../utils/eventText";
import { TicketChips } from "../documents/TicketChips";
import { AddressActions } from "../handoff/AddressActions";
import { Card } from "../ui/Card";
import { Disc } from "../ui/Disc";
import { Column, Row } from "../ui/Layout";
import { SectionTitle } from "../ui/SectionTitle";
import { Touchable } from "../ui/Touchable";

export function HotelCard({ itinerary, day: { date }, today, now }: TourDay): ReactElement | null {
  const hotel = hotelOf(itinerary, date, date === today ? now : undefined);
  return hotel && <ShownHotel {...hotel} date={date} />;
}

type Props = Hotel & { date: string };

const ShownHotel = memo(function ShownHotel({
  stay,
  isCheckOutDay,
  isAfterFlight,
  date,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const openEvent = useOpenEvent();
  const leaving = stay.endLocal?.startsWith(date) ? "today.hotel.leaving" : "today.hotel.untilLeaving";
  const staying = isAfterFlight ? "today.hotel.afterFlight" : "today.hotel.tonight";
  const checkOut =
    stay.endLocal &&
    (endsOnDateAlone(stay) ? format.day(dateOf(stay.endLocal)) : momentText(format, stay.endLocal, date));
  return (
    <>
      <SectionTitle title={t(isCheckOutDay ? leaving : staying)} />
      <Card testID="day-hotel" gap={6}>
        <Touchable onPress={() => openEvent(stay)}>
          <Row gap={12}>
            <Disc {...EVENT_LOOKS.hotel_checkin} tile size={44} />
            <Column grow>
              <Detail
                event={stay}
                fields={["locationName"]}
                text={stay.locationName ?? stay.title}
                font="h4"
              />
              <EndAddress event={stay} end="start" />
            </Column>
          </Row>
        </Touchable>
        <Row wrap spread gap={4}>
          <Detail
            event={stay}
            fields={["endLocal"]}
            text={checkOut && t("today.hotel.checkOut", { time: checkOut })}
          />
          <TicketChips event={stay} />
        </Row>
        <AddressActions event={stay} end="start" variant="row" />
      </Card>
    </>
  );
});

import { may, mayNow } from "@lobbycall/domain/access/permissions";
import { isRemoval } from "@lobbycall/domain/changes/feed";
import { isJourney, type TourEvent } from "@lobbycall/domain/schemas/event";
import type { TourCopy } from "@lobbycall/domain/schemas/tourRead";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CancelButton, CancelledNote } from "./Cancellation";
import { ContactCard } from "./ContactCard";
import { isDoubted } from "./Doubted";
import { EventFacts } from "./EventFacts";
import { useChangeHistory } from "../../hooks/changes/useChangeHistory";
import { useEvent } from "../../hooks/event/useEvent";
import { EraseHistory } from "../changes/EraseHistory";
import { EventHistory } from "../changes/EventHistory";
import { SeenOnOpening } from "../changes/SeenOnOpening";
import { EventDocuments } from "../documents/EventDocuments";
import { FormerPasses } from "../documents/FormerPasses";
import { MissingTour } from "../MissingTour";
import { EventHero } from "./EventHero";
import { EventTitle } from "./EventTitle";
import { FlightHero } from "./FlightHero";
import { FlightStatusCard } from "./FlightStatusCard";
import { PlaceBlock } from "./PlaceBlock";
import { RestoreEvent } from "./RestoreEvent";
import { SyncBanner } from "../sync/SyncBanner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DrawnLater } from "../ui/DrawnLater";
import { NavHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";

type DetailsProps = { event: TourEvent; copy: TourCopy };

const EventDetails = memo(function EventDetails({ event, copy }: DetailsProps): ReactElement {
  const { t } = useTranslation();
  const city = copy.legs.find(({ id }) => id === event.legId)?.city;
  const hasDestination =
    (event.destinationName ?? event.destinationAddress ?? event.destinationLat) !== null ||
    isDoubted(event, ["destinationName", "destinationAddress"]);
  return (
    <>
      <EventTitle {...event} city={city} unconfirmed={isDoubted(event, ["title", "date"])} />
      {event.cancelled && <CancelledNote event={event} copy={copy} />}
      <FormerPasses event={event} />
      {event.type === "journey_flight" ? (
        <>
          <FlightHero event={event} />
          <FlightStatusCard event={event} tour={copy.tour} />
          <Card>
            <PlaceBlock event={event} end="start" caption={t("event.departureAddress")} variant="row" />
          </Card>
        </>
      ) : (
        <EventHero event={event} />
      )}
      {isJourney(event.type) && hasDestination && (
        <Card>
          <PlaceBlock event={event} end="destination" caption={t("event.destination")} variant="row" />
        </Card>
      )}
      <ContactCard event={event} />
      <EventFacts event={event} copy={copy} />
      <DrawnLater>
        <EventDocuments event={event} />
        {!event.cancelled && <CancelButton event={event} copy={copy} />}
      </DrawnLater>
    </>
  );
});

type Props = { copy: TourCopy; eventId: string };

/** An event with its history, or the history alone of one that was removed. */
export function EventPage({ copy, eventId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tourId = copy.tour.id;
  const event = useEvent(tourId, eventId);
  const history = useChangeHistory(copy, eventId);
  const removal = history.entries.find(isRemoval);
  if (!event && !removal && history.older !== "loading") return <MissingTour tourId={tourId} />;

  const header = (
    <>
      <NavHeader>
        {event && mayNow(copy.tour, "editEvent") && (
          <Button
            kind="link"
            size="large"
            label={t("common.edit")}
            onPress={() => navigation.navigate("EventEditor", { tourId, eventId })}
          />
        )}
      </NavHeader>
      <SyncBanner tourId={tourId} />
    </>
  );
  return (
    <SeenOnOpening tourId={tourId} entries={history.entries}>
      <Screen header={header}>
        {event && <EventDetails event={event} copy={copy} />}
        {removal?.eventType && (
          <EventTitle
            type={removal.eventType}
            title={removal.eventTitle ?? t("changes.erase.event")}
            date={removal.eventDate}
          />
        )}
        {removal && <RestoreEvent copy={copy} eventId={eventId} removal={removal} />}
        <DrawnLater>
          <EventHistory copy={copy} history={history} />
          {may(copy.tour.role, "plan") && (
            <EraseHistory tourId={tourId} eventId={eventId} history={history} />
          )}
        </DrawnLater>
      </Screen>
    </SeenOnOpening>
  );
}

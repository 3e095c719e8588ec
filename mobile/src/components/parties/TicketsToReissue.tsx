import type { TourDocument } from "@lobbycall/domain/schemas/document";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "../../hooks/app/useFormat";
import { useShareText } from "../../hooks/ui/useShareText";
import { carrierText, joined } from "../../utils/eventText";
import { Button } from "../ui/Button";
import { Disc } from "../ui/Disc";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { Note } from "../ui/Note";
import { SectionTitle } from "../ui/SectionTitle";

type Props = { title: string; holder: string; tickets: TourDocument[]; events: TourEvent[] };

/** What a travel agent needs to hear of a change of person. */
export function TicketsToReissue({ title, holder, tickets, events }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const share = useShareText();
  if (tickets.length === 0) return <Note text={t("parties.takeover.noTickets", { name: holder })} />;

  const rows = tickets.map(({ id, eventId, date, fileName }) => {
    const event = events.find((one) => one.id === eventId);
    const what = event ? joined([event.title, carrierText(event)]) : fileName;
    return { id, what, detail: joined([format.day(date), event && fileName]) };
  });
  const asText = [`${title} (${holder})`, ...rows.map(({ what, detail }) => joined([what, detail]))].join(
    "\n",
  );
  return (
    <>
      <SectionTitle title={title} />
      <Note tone="changed" text={t("parties.takeover.ticketsStay", { name: holder })} />
      <Group>
        {rows.map(({ id, what, detail }) => (
          <ListRow key={id} leading={<Disc tile icon="ticket" />} title={what} sub={detail} />
        ))}
      </Group>
      <Button
        kind="outline"
        icon="share-outline"
        label={t("parties.takeover.share")}
        onPress={() => share(asText)}
      />
    </>
  );
}

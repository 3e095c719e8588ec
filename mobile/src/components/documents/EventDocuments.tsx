import { mayNow } from "@lobbycall/domain/access/permissions";
import type { TourEvent } from "@lobbycall/domain/schemas/event";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "./DocumentRow";
import { MoreDocuments } from "./MoreDocuments";
import { useShelf } from "../../hooks/documents/useShelf";
import { Group } from "../ui/Group";
import { ListRow } from "../ui/ListRow";
import { SectionTitle } from "../ui/SectionTitle";

const MOST_ROWS = 5;

type Props = { event: TourEvent };

export function EventDocuments({ event }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shelf = useShelf(event.tourId);
  const attached = shelf?.byEvent.get(event.id) ?? [];
  const mayUpload = !!shelf && mayNow(shelf.itinerary.tour, "upload");
  if (attached.length === 0 && !mayUpload) return null;
  return (
    <>
      <SectionTitle title={t("common.tabs.Documents")} />
      <Group>
        {attached.slice(0, MOST_ROWS).map((filed) => (
          <DocumentRow key={filed.document.id} filed={{ ...filed, event: null }} />
        ))}
        <MoreDocuments title={event.title} all={attached} shown={MOST_ROWS} />
        {mayUpload && (
          <ListRow
            icon="add"
            color="primary"
            title={t("documents.add")}
            mark={null}
            onPress={() => navigation.navigate("Upload", { tourId: event.tourId, eventId: event.id })}
          />
        )}
      </Group>
    </>
  );
}

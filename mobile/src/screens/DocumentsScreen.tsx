import { mayUploadTo } from "@lobbycall/domain/documents/details";
import { type ReactElement, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DocumentList } from "../components/documents/DocumentList";
import { SyncBanner } from "../components/sync/SyncBanner";
import { NoTour } from "../components/today/NoTour";
import { TourSwitcher } from "../components/today/TourSwitcher";
import { Button } from "../components/ui/Button";
import { EmptyState } from "../components/ui/EmptyState";
import { TextField } from "../components/ui/Field";
import { TabHeader } from "../components/ui/Header";
import { IconButton } from "../components/ui/IconButton";
import { Row } from "../components/ui/Layout";
import { Screen } from "../components/ui/Screen";
import { useAppState } from "../hooks/app/useAppState";
import { useShelf } from "../hooks/documents/useShelf";
import { useToday } from "../hooks/today/useToday";
import { useCurrentTour } from "../hooks/tours/useCurrentTour";
import { sizes } from "../theme";
import type { TabProps } from "../types/navigation";

/** Fewer than this are found faster by eye. */
const SEARCHABLE_FROM = 8;

export function DocumentsScreen({ navigation }: TabProps<"Documents">): ReactElement {
  const { t } = useTranslation();
  const tour = useCurrentTour();
  const shelf = useShelf(tour?.id);
  const today = useToday(tour?.id);
  const hasOtherTours = useAppState((state) => state.tours.length > 1);
  const [typed, setTyped] = useState<string | null>(null);
  const search = useDeferredValue(typed?.trim() ?? "");
  const count = shelf?.documents.length ?? 0;
  const upload =
    tour && shelf && mayUploadTo(shelf.itinerary)
      ? () => navigation.navigate("Upload", { tourId: tour.id })
      : null;

  const header = (
    <>
      <TabHeader title={t("common.tabs.Documents")}>
        <Row>
          {count >= SEARCHABLE_FROM && typed === null && (
            <IconButton
              kind="outline"
              icon="search"
              label={t("documents.search")}
              onPress={() => setTyped("")}
            />
          )}
          {upload && (
            <IconButton
              kind="outline"
              icon="cloud-upload-outline"
              label={t("documents.upload.title")}
              onPress={upload}
            />
          )}
        </Row>
      </TabHeader>
      {hasOtherTours && (
        <Row style={styles.switcher}>
          <TourSwitcher />
        </Row>
      )}
      <SyncBanner tourId={tour?.id} />
      {typed !== null && (
        <TextField
          alone
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          label={t("documents.search")}
          placeholder={t("documents.searchHint")}
          value={typed}
          onChangeText={setTyped}
          accessory={<IconButton icon="close" label={t("common.close")} onPress={() => setTyped(null)} />}
          style={styles.search}
        />
      )}
    </>
  );

  return (
    <Screen fixed={count > 0} header={header}>
      {!shelf && <NoTour />}
      {shelf && count > 0 && <DocumentList shelf={shelf} today={today} search={search} />}
      {shelf && count === 0 && (
        <EmptyState
          picture="ticket"
          title={t("documents.empty.title")}
          text={t(upload ? "documents.empty.uploader" : "documents.empty.reader")}
        >
          {upload && (
            <Button kind="primary" size="large" icon="add" label={t("documents.add")} onPress={upload} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { marginTop: -12, paddingHorizontal: 20 },
  search: { marginHorizontal: sizes.margin, marginBottom: sizes.cardGap },
});

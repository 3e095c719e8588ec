import type { Tour } from "@lobbycall/domain/schemas/tour";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../components/ui/Button";
import { Card } from "../components/ui/Card";
import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { IconButton } from "../components/ui/IconButton";
import { ListRow } from "../components/ui/ListRow";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { SwitchRow } from "../components/ui/SwitchRow";
import { Text } from "../components/ui/Text";
import { useAppState } from "../hooks/app/useAppState";
import { useFormat } from "../hooks/app/useFormat";
import { usePreference } from "../hooks/app/usePreference";
import { useFilesState, useSavedFiles } from "../hooks/documents/useSavedFiles";
import { useConfirm } from "../hooks/ui/useFeedback";
import { useTask } from "../hooks/ui/useTask";
import { totalBytes } from "../store/files/offlineFile";
import { joined } from "../utils/eventText";

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const savedFiles = useSavedFiles();
  const [keepsSaved, setKeepsSaved] = usePreference("keepNextDaysSaved");
  const files = useFilesState((state) => Object.values(state.files));
  const tours = useAppState((state) => state.tours)
    .map((tour) => ({ tour, own: files.filter(({ tourId }) => tourId === tour.id) }))
    .filter(({ own }) => own.length > 0);

  const clear = useTask(async (tour: Tour | null) => {
    // Otherwise the files would be back in a moment.
    const stopsKeeping = keepsSaved && tour?.status !== "archived";
    const isSure = await confirm({
      title: tour
        ? t("documents.storage.clearTourTitle", { name: tour.name })
        : t("documents.storage.clearTitle"),
      text: [
        t("documents.storage.clearText"),
        ...(stopsKeeping ? [t("documents.storage.clearStopsKeeping")] : []),
      ].join(" "),
      confirm: t("documents.storage.clearConfirm"),
      destructive: true,
    });
    if (!isSure) return;
    if (stopsKeeping) setKeepsSaved(false);
    await savedFiles.wipe(tour?.id ?? null);
  });

  return (
    <Screen header={<NavHeader title={t("documents.storage.title")} />}>
      <Card gap={2}>
        <Text font="big" testID="storage-used">
          {format.bytes(totalBytes(files))}
        </Text>
        <Text>
          {files.length > 0
            ? t("documents.storage.count", { count: files.length })
            : t("documents.storage.empty")}
        </Text>
      </Card>
      <Group>
        <SwitchRow
          title={t("documents.storage.keep")}
          sub={t("documents.storage.keepText")}
          value={!!keepsSaved}
          onChange={setKeepsSaved}
        />
      </Group>
      {tours.length > 1 && (
        <Group>
          {tours.map(({ tour, own }) => (
            <ListRow
              key={tour.id}
              title={tour.name}
              sub={format.bytes(totalBytes(own))}
              actions={
                <IconButton
                  icon="trash-outline"
                  color="danger"
                  label={joined([t("documents.storage.clear"), tour.name])}
                  onPress={() => clear.run(tour)}
                />
              }
            />
          ))}
        </Group>
      )}
      <Note tone="danger" text={clear.error} />
      {files.length > 0 && (
        <Button
          kind="outline"
          color="danger"
          label={t("documents.storage.clear")}
          onPress={() => clear.run(null)}
        />
      )}
    </Screen>
  );
}

import type { Itinerary } from "@lobbycall/domain/day/itinerary";
import { travellersFor } from "@lobbycall/domain/documents/holders";
import type { DocumentDetails } from "@lobbycall/domain/inputs/document";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FoundTravellers } from "./FoundTravellers";
import { HolderField } from "./HolderField";
import { SAVE_LOOKS } from "./SaveMark";
import { UploadProgress } from "./UploadProgress";
import { useFormat } from "../../hooks/app/useFormat";
import type { UploadItem } from "../../hooks/documents/useUploads";
import { Disc } from "../ui/Disc";
import { FieldError } from "../ui/Field";
import { Group } from "../ui/Group";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { ListRow } from "../ui/ListRow";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

type Props = {
  item: UploadItem;
  itinerary: Itinerary;
  details: DocumentDetails;
  onHolder: (userId: string | null) => void;
  onLeaveOut: () => void;
};

export function UploadCard({ item, itinerary, details, onHolder, onLeaveOut }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, state, forUserId, isOpen, contents, replaces } = item;
  const isTicket = details.kind === "ticket";
  return (
    <Column gap={6} testID="upload-card">
      <Group>
        <ListRow
          leading={<Disc tile icon="document-text" tone={state === "unfit" ? "danger" : "neutral"} />}
          title={name}
          sub={
            <Column gap={3}>
              {state === "sending" ? (
                <UploadProgress fraction={item.fraction} />
              ) : (
                <Text font="sub">{format.bytes(item.file.sizeBytes)}</Text>
              )}
              {isTicket && item.isBeingRead && <Text font="sub">{t("documents.upload.reading")}</Text>}
              {replaces && (
                <Text font="sub" color="changed">
                  {t("documents.upload.replaces", { name: replaces.fileName })}
                </Text>
              )}
              <FieldError message={item.error} />
            </Column>
          }
          trailing={state === "sent" && <Tag {...SAVE_LOOKS.saved} label={t("documents.upload.sent")} />}
          actions={
            (state === "unfit" || state === "waiting") && (
              <IconButton
                icon="close"
                color="body"
                label={`${t("documents.upload.leaveOut")}: ${name}`}
                onPress={onLeaveOut}
              />
            )
          }
        />
        {state === "waiting" && (
          <HolderField
            itinerary={itinerary}
            details={{ ...details, forUserId }}
            fileName={name}
            isOpen={isOpen}
            onChoose={onHolder}
          />
        )}
      </Group>
      {contents && isTicket && !forUserId && !isOpen && (
        <FoundTravellers contents={contents} travellers={travellersFor(itinerary, details)} />
      )}
    </Column>
  );
}

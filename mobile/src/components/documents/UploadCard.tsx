import type { Member } from "@lobbycall/domain/schemas/member";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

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
  members: Member[];
  onHolder: (userId: string | null) => void;
  onLeaveOut: () => void;
};

export function UploadCard({ item, members, onHolder, onLeaveOut }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, state } = item;
  return (
    <Group testID="upload-card">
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
      {state === "waiting" && <HolderField members={members} userId={item.forUserId} onChoose={onHolder} />}
    </Group>
  );
}

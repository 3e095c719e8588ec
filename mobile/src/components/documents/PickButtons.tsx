import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PickedFile } from "../../../api/upload";
import { logError } from "../../device/errorLog";
import { pickFiles, pickPhotos } from "../../device/pickers";
import { useToast } from "../../hooks/ui/useFeedback";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

type Props = {
  multiple?: boolean;
  disabled?: boolean;
  onPicked: (files: [PickedFile, ...PickedFile[]]) => unknown;
};

export function PickButtons({ multiple = false, disabled, onPicked }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();

  async function pick(picker: typeof pickFiles): Promise<void> {
    try {
      const [first, ...others] = await picker({ multiple });
      if (first) onPicked([first, ...others]);
    } catch (error) {
      logError("picking a file", error);
      toast(t("documents.upload.unreadable"), { failed: true });
    }
  }

  return (
    <Row wrap>
      <Button
        grow
        icon="folder-open-outline"
        label={t("documents.upload.chooseFiles")}
        disabled={disabled}
        onPress={() => pick(pickFiles)}
      />
      <Button
        grow
        icon="images-outline"
        label={t("documents.upload.choosePhotos")}
        disabled={disabled}
        onPress={() => pick(pickPhotos)}
      />
    </Row>
  );
}

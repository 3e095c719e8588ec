import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { OpenReview } from "../../hooks/review/useReview";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export function UndoLine({ undo }: Pick<OpenReview, "undo">): ReactElement | null {
  const { t } = useTranslation();
  if (!undo) return null;
  return (
    <Row spread>
      <Text font="sub" color="body" role="status" numberOfLines={1}>
        {undo.text}
      </Text>
      <Button
        kind="link"
        size="small"
        icon="arrow-undo"
        label={t("imports.review.undo")}
        onPress={undo.run}
      />
    </Row>
  );
}

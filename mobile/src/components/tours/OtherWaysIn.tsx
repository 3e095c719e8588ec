import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";

/** The ways to a tour other than typing it in. */
export function OtherWaysIn(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startImport = () => navigation.navigate("Import");
  return (
    <Row wrap>
      <Button grow kind="outline" icon="sparkles-outline" label={t("tours.import")} onPress={startImport} />
      <Button
        grow
        kind="outline"
        icon="key-outline"
        label={t("tours.join")}
        onPress={() => navigation.navigate("Join")}
      />
    </Row>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Intro } from "../components/account/Intro";
import { OwnedTourRow } from "../components/settings/OwnedTourRow";
import { Button } from "../components/ui/Button";
import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { SectionTitle } from "../components/ui/SectionTitle";
import { useAccountDeletion } from "../hooks/account/useAccountDeletion";
import { useMe } from "../hooks/account/useMe";

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const isSubscriber = useMe().entitlement.period !== null;
  const { owned, deletion } = useAccountDeletion();
  const footer = (
    <>
      <Note tone="danger" text={deletion.error} />
      <Button
        kind="danger"
        size="large"
        label={t("settings.deletion.action")}
        busy={deletion.busy}
        onPress={deletion.run}
      />
    </>
  );
  return (
    <Screen header={<NavHeader />} footer={footer}>
      <Intro
        icon="trash"
        tone="danger"
        title={t("settings.deletion.title")}
        text={t("settings.deletion.text")}
      />
      {isSubscriber && <Note text={t("settings.deletion.subscription")} />}
      {owned.length > 0 && (
        <>
          <SectionTitle title={t("settings.deletion.owned")} />
          <Group>
            {owned.map((tour) => (
              <OwnedTourRow key={tour.id} tour={tour} />
            ))}
          </Group>
          <Note tone="changed" text={t("settings.deletion.ownedHint")} />
        </>
      )}
    </Screen>
  );
}

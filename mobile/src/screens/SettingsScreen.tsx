import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LanguageRow } from "../components/account/LanguageRow";
import { NotificationRows } from "../components/changes/NotificationRows";
import { StorageRow } from "../components/documents/StorageRow";
import { About } from "../components/settings/About";
import { AccountRows } from "../components/settings/AccountRows";
import { ProfileCard } from "../components/settings/ProfileCard";
import { SchemeRow } from "../components/settings/SchemeRow";
import { SyncBanner } from "../components/sync/SyncBanner";
import { Group } from "../components/ui/Group";
import { TabHeader } from "../components/ui/Header";
import { ListRow } from "../components/ui/ListRow";
import { Screen } from "../components/ui/Screen";
import { SectionTitle } from "../components/ui/SectionTitle";
import type { TabProps } from "../types/navigation";

export function SettingsScreen({ navigation }: TabProps<"Settings">): ReactElement {
  const { t } = useTranslation();
  const header = (
    <>
      <TabHeader title={t("common.tabs.Settings")} />
      <SyncBanner />
    </>
  );
  return (
    <Screen header={header}>
      <ProfileCard />
      <SectionTitle title={t("settings.preferences")} />
      <Group>
        <LanguageRow />
        <SchemeRow />
        <ListRow
          icon="calendar-outline"
          title={t("settings.calendarLink.title")}
          sub={t("settings.calendarLink.hint")}
          onPress={() => navigation.navigate("CalendarLink")}
        />
      </Group>
      <SectionTitle title={t("settings.notifications")} />
      <Group>
        <NotificationRows />
      </Group>
      <SectionTitle title={t("settings.onDevice")} />
      <Group>
        <StorageRow />
        <ListRow
          icon="school-outline"
          title={t("settings.replayPractice")}
          onPress={() => navigation.navigate("Practice")}
        />
      </Group>
      <SectionTitle title={t("settings.account")} />
      <AccountRows />
      <About />
    </Screen>
  );
}

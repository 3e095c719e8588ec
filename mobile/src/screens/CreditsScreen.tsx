import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Group } from "../components/ui/Group";
import { NavHeader } from "../components/ui/Header";
import { Icon } from "../components/ui/Icon";
import { ListRow } from "../components/ui/ListRow";
import { Note } from "../components/ui/Note";
import { Screen } from "../components/ui/Screen";
import { openLink } from "../device/links";

const WORKS = [
  {
    use: "typeface",
    name: "Pretendard",
    licence: "SIL OFL 1.1",
    url: "https://github.com/orioncactus/pretendard",
  },
  { use: "icons", name: "Ionicons", licence: "MIT", url: "https://ionic.io/ionicons" },
  { use: "cities", name: "GeoNames", licence: "CC BY 4.0", url: "https://www.geonames.org" },
  {
    use: "airports",
    name: "OpenTravelData",
    licence: "CC BY",
    url: "https://github.com/opentraveldata/opentraveldata",
  },
  {
    use: "airports",
    name: "airport-data-js",
    licence: "CC BY 4.0",
    url: "https://github.com/aashishvanand/airport-data-js",
  },
  { use: "map", name: "Natural Earth", licence: null, url: "https://www.naturalearthdata.com" },
  { use: "zones", name: "IANA Time Zone Database", licence: null, url: "https://www.iana.org/time-zones" },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<NavHeader title={t("settings.credits.title")} />}>
      <Note text={t("settings.credits.text")} />
      <Group>
        {WORKS.map(({ use, name, licence, url }) => (
          <ListRow
            key={name}
            role="link"
            title={name}
            sub={`${t(`settings.credits.${use}`)} · ${licence ?? t("settings.credits.publicDomain")}`}
            mark={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openLink(url)}
          />
        ))}
      </Group>
    </Screen>
  );
}

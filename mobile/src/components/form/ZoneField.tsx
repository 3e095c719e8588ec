import { toInstant } from "@lobbycall/domain/time/zones";
import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { SearchSheet } from "./SearchSheet";
import { useFormat } from "../../hooks/app/useFormat";
import { usePlaceSearch } from "../../hooks/form/usePlaceSearch";
import { useZoneText } from "../../hooks/form/useZoneText";
import { cityName, cityRegion } from "../../utils/cityText";
import { PickerField } from "../ui/Field";

const MOST_MATCHES = 8;

type Props = Omit<ComponentProps<typeof PickerField>, "value" | "onPress"> & {
  zone: string;
  /** The time that decides between summer and winter. */
  local: string;
  /** Listed before anything is typed. */
  offered?: string[];
  onPick: (zone: string) => void;
};

export function ZoneField({ zone, local, offered = [], onPick, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const zoneText = useZoneText();
  const [isOpen, setIsOpen] = useState(false);
  const { search, failed } = usePlaceSearch(isOpen);

  function find(text: string) {
    if (!text)
      return [...new Set([zone, ...offered])].map((value) => ({ value, title: zoneText(value, local) }));
    if (!search) return failed ? [] : null;
    return search.searchZones(text, toInstant(local, zone), MOST_MATCHES).map(({ timezone, city }) => ({
      value: timezone,
      title: zoneText(timezone, local),
      sub: city ? `${cityName(city, text)}, ${cityRegion(city, locale)}` : undefined,
    }));
  }

  return (
    <>
      <PickerField {...field} value={zoneText(zone, local)} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchSheet
          title={field.label}
          searchLabel={t("editor.zone.search")}
          noMatch={t(failed ? "errors.offline" : "editor.zone.noMatch")}
          chosen={zone}
          find={find}
          onPick={onPick}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

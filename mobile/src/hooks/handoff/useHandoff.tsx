import { kindFor, type AppOffer, appOffersFor, type Purpose } from "@lobbycall/domain/handoff/offers";
import { type Place, placeText, type Script } from "@lobbycall/domain/handoff/place";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "./useDevice";
import { AppChooser } from "../../components/handoff/AppChooser";
import { copyText } from "../../device/clipboard";
import { openLink } from "../../device/links";
import { usePreference } from "../app/usePreference";
import { useToast } from "../ui/useFeedback";

type Handoff = {
  can: (purpose: Purpose) => boolean;
  /** Opens the app chosen for the place's country, or asks which. */
  open: (purpose: Purpose) => void;
  /** Asks which, even if one was chosen before. */
  choose: (purpose: Purpose) => void;
  /** Whether an app was chosen for this country, which the user may want to change. */
  hasChoice: boolean;
  /** What Copy would give, if anything. */
  copies: "address" | "name" | null;
  copy: (script: Script) => void;
  /** The chooser, while it is open. */
  sheet: ReactElement | null;
};

export function useHandoff(place: Place, onShowDriver?: () => void): Handoff {
  const { t } = useTranslation();
  const say = useToast();
  const device = useDevice();
  const remembered = { maps: usePreference("mapsApps"), taxi: usePreference("taxiApps") };
  const [asking, setAsking] = useState<{ purpose: Purpose; failed?: AppOffer } | null>(null);
  const country = place.country ?? "";
  const offers = (purpose: Purpose) => appOffersFor(place, purpose, device);
  const isRemembered = ({ app }: AppOffer) => remembered[app.kind][0][country] === app.id;
  const hasAddress = Boolean(place.address ?? place.localAddress);

  function report(text: string | null) {
    const doubt = t(hasAddress ? "handoff.stillUnconfirmed" : "handoff.noAddress");
    const parts = [text, place.unconfirmed && doubt].filter(Boolean);
    if (parts.length > 0) say(parts.join(" "));
  }

  async function copy(script: Script, done: string) {
    const text = placeText(place, script);
    if (!text) return;
    if (await copyText(text)) report(done);
    else say(t("common.copyFailed"), { failed: true });
  }

  async function handTo(offer: AppOffer, purpose: Purpose) {
    // A taxi app can open and ignore the destination, and we cannot tell when it does.
    if (offer.app.kind === "taxi")
      await copy(offer.script, t(hasAddress ? "handoff.copiedForTaxi" : "handoff.copiedName"));
    else report(null);
    if (!(await openLink(offer.link))) return setAsking({ purpose, failed: offer });
    const [choices, setChoices] = remembered[offer.app.kind];
    // The only app there is was not chosen, so a second one installed later is still offered.
    if (asking) setChoices({ ...choices, [country]: offer.app.id });
    setAsking(null);
  }

  function open(purpose: Purpose) {
    const all = offers(purpose);
    const offer = all.length === 1 ? all[0] : all.find(isRemembered);
    if (offer) void handTo(offer, purpose);
    else setAsking({ purpose });
  }

  const others: Purpose[] = onShowDriver ? ["maps", "taxi"] : [];
  const sheet = asking && (
    <AppChooser
      place={place}
      groups={[...new Set([asking.purpose, ...others])].map((purpose) => ({
        kind: kindFor(purpose),
        offers: offers(purpose),
      }))}
      failed={asking.failed}
      isRemembered={isRemembered}
      onChoose={(offer) => handTo(offer, asking.purpose)}
      onShowDriver={onShowDriver}
      onClose={() => setAsking(null)}
    />
  );

  return {
    can: (purpose) => offers(purpose).length > 0,
    open,
    choose: (purpose) => setAsking({ purpose }),
    hasChoice: Object.values(remembered).some(([choices]) => country in choices),
    copies: hasAddress ? "address" : placeText(place, "usual") === null ? null : "name",
    copy: (script) => void copy(script, t(hasAddress ? "handoff.copied" : "handoff.copiedName")),
    sheet,
  };
}

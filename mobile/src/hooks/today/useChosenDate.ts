import { dateInput } from "@lobbycall/domain/inputs/fields";
import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useDeferredValue, useEffect, useState } from "react";

import type { TabProps } from "../../types/navigation";

/**
 * The date in Today's route, if any. A change of route renders every navigator and rewrites the page's address,
 * so a tap shows its day first, and the route follows once all of it is drawn.
 */
export function useChosenDate(): [date: string | undefined, choose: (date?: string) => void] {
  const navigation = useNavigation<TabProps<"Today">["navigation"]>();
  const inRoute = useRoute<TabProps<"Today">["route"]>().params?.date;
  const [tapped, setTapped] = useState<{ date: string | undefined } | null>(null);
  if (tapped && tapped.date === inRoute) setTapped(null);

  const drawn = useDeferredValue(tapped);
  useEffect(() => {
    if (drawn) navigation.setParams(drawn);
  }, [drawn, navigation]);

  const choose = useCallback((date?: string) => setTapped({ date }), []);
  if (tapped) return [tapped.date, choose];
  return [inRoute ? dateInput.safeParse(inRoute).data : undefined, choose];
}

import type { ReactElement } from "react";

import { LaterScreen } from "./LaterScreen";
import { RestingTab } from "./RestingTab";
import { withErrorBoundary } from "./ScreenErrorBoundary";
import { TabBar } from "./TabBar";
import { IsUnderTabs } from "../components/ui/Screen";
import { createTabs } from "../device/navigators";
import { useAppState } from "../hooks/app/useAppState";
import { TodayScreen } from "../screens/TodayScreen";
import type { TabRoutes } from "../types/navigation";

const Tab = createTabs<TabRoutes>();

export function Tabs(): ReactElement {
  const hasNoTour = useAppState((state) => state.toursKnown && state.tours.length === 0);
  return (
    <IsUnderTabs value>
      <Tab.Navigator
        initialRouteName={hasNoTour ? "Tours" : "Today"}
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={(screen) => <RestingTab>{withErrorBoundary(screen)}</RestingTab>}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Today" component={TodayScreen} />
        <Tab.Screen name="Tours" component={LaterScreen} />
        <Tab.Screen name="Documents" component={LaterScreen} />
        <Tab.Screen name="Crew" component={LaterScreen} />
        <Tab.Screen name="Settings" component={LaterScreen} />
      </Tab.Navigator>
    </IsUnderTabs>
  );
}

/** For the guided practice, where the other tabs would only distract. */
export function TodayAlone(): ReactElement {
  return (
    <IsUnderTabs value>
      <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
        <Tab.Screen name="Today" component={TodayScreen} />
      </Tab.Navigator>
    </IsUnderTabs>
  );
}

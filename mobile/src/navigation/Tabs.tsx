import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { RestingTab } from "./RestingTab";
import { withErrorBoundary } from "./ScreenErrorBoundary";
import { TabBar } from "./TabBar";
import { useAppState } from "../hooks/app/useAppState";
import { CrewScreen } from "../screens/CrewScreen";
import { DocumentsScreen } from "../screens/DocumentsScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TodayScreen } from "../screens/TodayScreen";
import { ToursScreen } from "../screens/ToursScreen";
import type { TabRoutes } from "../types/navigation";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactElement {
  const hasNoTour = useAppState((state) => state.toursKnown && state.tours.length === 0);
  return (
    <Tab.Navigator
      initialRouteName={hasNoTour ? "Tours" : "Today"}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <RestingTab>{withErrorBoundary(screen)}</RestingTab>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tours" component={ToursScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="Crew" component={CrewScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** For the guided practice, where the other tabs would only distract. */
export function TodayAlone(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
      <Tab.Screen name="Today" component={TodayScreen} />
    </Tab.Navigator>
  );
}

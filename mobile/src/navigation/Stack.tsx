import type { ReactElement, ReactNode } from "react";

import { LaterScreen } from "./LaterScreen";
import { withErrorBoundary } from "./ScreenErrorBoundary";
import { createStack } from "../device/navigators";
import { DriverScreen } from "../screens/DriverScreen";
import { EventScreen } from "../screens/EventScreen";
import { ViewerScreen } from "../screens/ViewerScreen";
import type { StackRoutes } from "../types/navigation";

export const Stack = createStack<StackRoutes>();

const OPTIONS = { headerShown: false };

export function ScreenStack({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack.Navigator screenOptions={OPTIONS} screenLayout={withErrorBoundary}>
      {children}
    </Stack.Navigator>
  );
}

/** The screens that open over the tabs. */
export const tourScreens = (
  <>
    <Stack.Screen name="Event" getComponent={() => EventScreen} />
    <Stack.Screen name="Driver" getComponent={() => DriverScreen} />
    <Stack.Screen name="Changes" component={LaterScreen} />
    <Stack.Screen name="Outbox" component={LaterScreen} />
    <Stack.Screen name="TourEditor" component={LaterScreen} />
    <Stack.Screen name="LegEditor" component={LaterScreen} />
    <Stack.Screen name="EventEditor" component={LaterScreen} />
    <Stack.Screen name="Selection" component={LaterScreen} />
    <Stack.Screen name="DaySheet" component={LaterScreen} />
    <Stack.Screen name="Viewer" getComponent={() => ViewerScreen} />
    <Stack.Screen name="Upload" component={LaterScreen} />
    <Stack.Screen name="DocumentDetails" component={LaterScreen} />
    <Stack.Screen name="Invite" component={LaterScreen} />
    <Stack.Screen name="MemberEditor" component={LaterScreen} />
    <Stack.Screen name="PartyEditor" component={LaterScreen} />
    <Stack.Screen name="Replace" component={LaterScreen} />
    <Stack.Screen name="SameSchedule" component={LaterScreen} />
    <Stack.Screen name="Compass" component={LaterScreen} />
    <Stack.Screen name="Storage" component={LaterScreen} />
    <Stack.Screen name="Credits" component={LaterScreen} />
  </>
);

/** Those that are about the real account or its plan, which the practice must never reach. */
export const accountScreens = (
  <>
    <Stack.Screen name="DocumentReading" component={LaterScreen} />
    <Stack.Screen name="Import" component={LaterScreen} />
    <Stack.Screen name="Spreadsheet" component={LaterScreen} />
    <Stack.Screen name="Paywall" component={LaterScreen} />
    <Stack.Screen name="CalendarLink" component={LaterScreen} />
    <Stack.Screen name="DeleteAccount" component={LaterScreen} />
  </>
);

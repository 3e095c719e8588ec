import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { enableScreens } from "react-native-screens";

import { withErrorBoundary } from "./ScreenErrorBoundary";
import { isWebPage } from "../device/build";
import { CalendarLinkScreen } from "../screens/CalendarLinkScreen";
import { ChangesScreen } from "../screens/ChangesScreen";
import { CompassScreen } from "../screens/CompassScreen";
import { CreditsScreen } from "../screens/CreditsScreen";
import { DaySheetScreen } from "../screens/DaySheetScreen";
import { DeleteAccountScreen } from "../screens/DeleteAccountScreen";
import { DocumentDetailsScreen } from "../screens/DocumentDetailsScreen";
import { DocumentReadingScreen } from "../screens/DocumentReadingScreen";
import { DriverScreen } from "../screens/DriverScreen";
import { EventEditorScreen } from "../screens/EventEditorScreen";
import { EventScreen } from "../screens/EventScreen";
import { ImportScreen } from "../screens/ImportScreen";
import { InviteScreen } from "../screens/InviteScreen";
import { LegEditorScreen } from "../screens/LegEditorScreen";
import { MemberEditorScreen } from "../screens/MemberEditorScreen";
import { OutboxScreen } from "../screens/OutboxScreen";
import { PartyEditorScreen } from "../screens/PartyEditorScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { SelectionScreen } from "../screens/SelectionScreen";
import { SpreadsheetScreen } from "../screens/SpreadsheetScreen";
import { StorageScreen } from "../screens/StorageScreen";
import { TakeoverScreen } from "../screens/TakeoverScreen";
import { TourEditorScreen } from "../screens/TourEditorScreen";
import { UploadScreen } from "../screens/UploadScreen";
import { ViewerScreen } from "../screens/ViewerScreen";
import type { StackRoutes } from "../types/navigation";

// As on phones, so that a tab that is not shown is out of the keyboard's way.
if (isWebPage) enableScreens();

export const Stack = createNativeStackNavigator<StackRoutes>();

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
    <Stack.Screen name="Event" component={EventScreen} />
    <Stack.Screen name="Driver" component={DriverScreen} />
    <Stack.Screen name="Changes" component={ChangesScreen} />
    <Stack.Screen name="Outbox" component={OutboxScreen} />
    <Stack.Screen name="TourEditor" component={TourEditorScreen} />
    <Stack.Screen name="LegEditor" component={LegEditorScreen} />
    <Stack.Screen name="EventEditor" component={EventEditorScreen} />
    <Stack.Screen name="Selection" component={SelectionScreen} />
    <Stack.Screen name="DaySheet" component={DaySheetScreen} />
    <Stack.Screen name="Viewer" component={ViewerScreen} />
    <Stack.Screen name="Upload" component={UploadScreen} />
    <Stack.Screen name="DocumentDetails" component={DocumentDetailsScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
    <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
    <Stack.Screen name="PartyEditor" component={PartyEditorScreen} />
    <Stack.Screen name="Replace" component={TakeoverScreen} />
    <Stack.Screen name="SameSchedule" component={TakeoverScreen} />
    <Stack.Screen name="Compass" component={CompassScreen} />
    <Stack.Screen name="Storage" component={StorageScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);

/** Those that are about the real account or its plan, which the practice must never reach. */
export const accountScreens = (
  <>
    <Stack.Screen name="DocumentReading" component={DocumentReadingScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
    <Stack.Screen name="Paywall" component={PaywallScreen} />
    <Stack.Screen name="CalendarLink" component={CalendarLinkScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

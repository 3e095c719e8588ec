import { CalendarLinkScreen } from "../screens/CalendarLinkScreen";
import { ChangesScreen } from "../screens/ChangesScreen";
import { CodeScreen } from "../screens/CodeScreen";
import { CompassScreen } from "../screens/CompassScreen";
import { CreditsScreen } from "../screens/CreditsScreen";
import { CrewScreen } from "../screens/CrewScreen";
import { DaySheetScreen } from "../screens/DaySheetScreen";
import { DeleteAccountScreen } from "../screens/DeleteAccountScreen";
import { DocumentDetailsScreen } from "../screens/DocumentDetailsScreen";
import { DocumentReadingScreen } from "../screens/DocumentReadingScreen";
import { DocumentsScreen } from "../screens/DocumentsScreen";
import { EventEditorScreen } from "../screens/EventEditorScreen";
import { ImportScreen } from "../screens/ImportScreen";
import { InviteScreen } from "../screens/InviteScreen";
import { LegEditorScreen } from "../screens/LegEditorScreen";
import { MemberEditorScreen } from "../screens/MemberEditorScreen";
import { OutboxScreen } from "../screens/OutboxScreen";
import { PartyEditorScreen } from "../screens/PartyEditorScreen";
import { PaywallScreen } from "../screens/PaywallScreen";
import { PracticeScreen } from "../screens/PracticeScreen";
import { ProfileScreen } from "../screens/ProfileScreen";
import { SelectionScreen } from "../screens/SelectionScreen";
import { ServerScreen } from "../screens/ServerScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { SpreadsheetScreen } from "../screens/SpreadsheetScreen";
import { StorageScreen } from "../screens/StorageScreen";
import { TakeoverScreen } from "../screens/TakeoverScreen";
import { TourEditorScreen } from "../screens/TourEditorScreen";
import { ToursScreen } from "../screens/ToursScreen";
import { UploadScreen } from "../screens/UploadScreen";

/** The screens that neither a launch nor the next journey needs, by route. As functions, opening one evaluates no other. */
export const laterScreens = {
  Tours: () => ToursScreen,
  Documents: () => DocumentsScreen,
  Crew: () => CrewScreen,
  Settings: () => SettingsScreen,
  TourEditor: () => TourEditorScreen,
  LegEditor: () => LegEditorScreen,
  EventEditor: () => EventEditorScreen,
  Selection: () => SelectionScreen,
  DaySheet: () => DaySheetScreen,
  Upload: () => UploadScreen,
  DocumentDetails: () => DocumentDetailsScreen,
  Invite: () => InviteScreen,
  MemberEditor: () => MemberEditorScreen,
  PartyEditor: () => PartyEditorScreen,
  Replace: () => TakeoverScreen,
  SameSchedule: () => TakeoverScreen,
  Compass: () => CompassScreen,
  Storage: () => StorageScreen,
  Credits: () => CreditsScreen,
  DocumentReading: () => DocumentReadingScreen,
  Import: () => ImportScreen,
  Spreadsheet: () => SpreadsheetScreen,
  Paywall: () => PaywallScreen,
  CalendarLink: () => CalendarLinkScreen,
  DeleteAccount: () => DeleteAccountScreen,
  Changes: () => ChangesScreen,
  Outbox: () => OutboxScreen,
  Code: () => CodeScreen,
  Profile: () => ProfileScreen,
  Practice: () => PracticeScreen,
  Server: () => ServerScreen,
};

export type LaterScreens = typeof laterScreens;

import type { End } from "@lobbycall/domain/handoff/place";
import type { EventType } from "@lobbycall/domain/schemas/event";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp, NativeStackScreenProps } from "@react-navigation/native-stack";

// Every parameter is a string, since on the web it stands in the address.

export type TabRoutes = {
  Today: { date?: string } | undefined;
  Tours: undefined;
  Documents: undefined;
  Crew: undefined;
  Settings: undefined;
};

type InTour<More = unknown> = { tourId: string } & More;

export type StackRoutes = {
  Welcome: undefined;
  Code: { email: string };
  Server: { address?: string; code?: string } | undefined;
  Profile: undefined;
  Practice: { from?: "onboarding" } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Join: { code?: string; server?: string; from?: "onboarding" } | undefined;
  TourEditor: { tourId?: string } | undefined;
  LegEditor: InTour<{ legId?: string; date?: string }>;
  EventEditor: InTour<{ eventId?: string; legId?: string; type?: EventType; date?: string }>;
  Selection: InTour<{ date?: string; legId?: string }>;
  Event: InTour<{ eventId: string }>;
  Driver: InTour<{ eventId: string; end: End }>;
  Changes: InTour;
  Outbox: undefined;
  DaySheet: InTour<{ date?: string }>;
  Viewer: InTour<{ documentId: string }>;
  Upload: InTour<{ date?: string; eventId?: string; replace?: "passes" }>;
  DocumentDetails: InTour<{ documentId: string }>;
  DocumentReading: InTour<{ documentId: string }>;
  Import: { jobId?: string } | undefined;
  Spreadsheet: InTour;
  Invite: InTour;
  MemberEditor: InTour<{ userId: string }>;
  /** `people` are the ids that a new party starts with, between commas. */
  PartyEditor: InTour<{ partyId?: string; people?: string }>;
  Replace: InTour<{ userId: string }>;
  SameSchedule: InTour<{ userId: string }>;
  Compass: InTour<{ userId: string }>;
  Paywall: { reason?: "tours" | "ai" } | undefined;
  Storage: undefined;
  Credits: undefined;
  CalendarLink: undefined;
  DeleteAccount: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;
export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<"Tabs">
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how the library is told our routes
    interface RootParamList extends StackRoutes {}
  }
}

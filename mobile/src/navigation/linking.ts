import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { Linking } from "react-native";

import type { StackRoutes } from "../types/navigation";

/** Each screen's address: on the web, for Back and reload, and on phones under `lobbycall://`. */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["lobbycall://"],
  // The default drops the link if the system takes over 150 ms to name it, as on a slow phone that is starting.
  getInitialURL: () => Linking.getInitialURL(),
  // A plain launch names no screen, and need not wait for every screen's pattern to be compiled.
  getStateFromPath: (path, config) => (path === "/" ? undefined : getStateFromPath(path, config)),
  config: {
    initialRouteName: "Tabs",
    screens: {
      Welcome: "welcome",
      Code: "code",
      Server: "server",
      Profile: "profile",
      Practice: "practice",
      Tabs: {
        screens: {
          Today: "today",
          Tours: "tours",
          Documents: "documents",
          Crew: "crew",
          Settings: "settings",
        },
      },
      Join: "join/:code?",
      TourEditor: "tour/:tourId?",
      LegEditor: "tour/:tourId/edit-leg/:legId?",
      EventEditor: "tour/:tourId/edit-event/:eventId?",
      Selection: "tour/:tourId/select",
      Event: "tour/:tourId/event/:eventId",
      Driver: "tour/:tourId/event/:eventId/driver/:end(start|destination)",
      Changes: "tour/:tourId/changes",
      DaySheet: "tour/:tourId/day-sheet/:date?",
      Viewer: "tour/:tourId/document/:documentId",
      DocumentDetails: "tour/:tourId/document/:documentId/details",
      DocumentReading: "tour/:tourId/document/:documentId/reading",
      Upload: "tour/:tourId/upload",
      Invite: "tour/:tourId/invite",
      MemberEditor: "tour/:tourId/edit-member/:userId",
      PartyEditor: "tour/:tourId/edit-party/:partyId?",
      Replace: "tour/:tourId/replace/:userId",
      SameSchedule: "tour/:tourId/same-schedule/:userId",
      Compass: "tour/:tourId/find/:userId",
      Outbox: "waiting",
      Spreadsheet: "tour/:tourId/spreadsheet",
      Import: "import/:jobId?",
      Paywall: "premium",
      Storage: "storage",
      Credits: "credits",
      CalendarLink: "calendar-link",
      DeleteAccount: "delete-account",
    },
  },
};

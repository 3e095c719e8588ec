import { accountRoutes } from "../features/account/routes";
import { signInRoutes } from "../features/account/signInRoutes";
import { calendarRoutes } from "../features/calendar/routes";
import { changeRoutes } from "../features/changes/routes";
import { crewRoutes } from "../features/crew/routes";
import { documentRoutes } from "../features/documents/routes";
import { flightRoutes } from "../features/flights/routes";
import { importRoutes } from "../features/imports/routes";
import { itineraryRoutes } from "../features/itinerary/routes";
import { locationRoutes } from "../features/locations/routes";
import { planRoutes } from "../features/plans/routes";
import { readingRoutes } from "../features/reading/routes";
import { tourRoutes } from "../features/tours/routes";
import type { Routes } from "../platform/http/routes";
import { serviceRoutes } from "../platform/http/serviceRoutes";
import type { ContextWithWaker } from "../tour/waker";

export const ALL_ROUTES: Routes<ContextWithWaker>[] = [
  serviceRoutes,
  tourRoutes,
  readingRoutes,
  itineraryRoutes,
  documentRoutes,
  changeRoutes,
  crewRoutes,
  locationRoutes,
  flightRoutes,
  signInRoutes,
  accountRoutes,
  calendarRoutes,
  planRoutes,
  importRoutes,
];

import type { Routes } from "./routes";
import { serviceRoutes } from "./serviceRoutes";
import { accountRoutes } from "../accounts/routes";
import { signInRoutes } from "../accounts/signInRoutes";
import { changeRoutes } from "../changes/routes";
import { locationRoutes } from "../crew/locationRoutes";
import { crewRoutes } from "../crew/routes";
import { documentRoutes } from "../documents/routes";
import { eventRoutes } from "../events/routes";
import { flightRoutes } from "../flights/routes";
import { importRoutes } from "../imports/routes";
import { planRoutes } from "../plans/routes";
import { legRoutes } from "../tours/legRoutes";
import { readingRoutes } from "../tours/reading/routes";
import { tourRoutes } from "../tours/routes";

export const FEATURES: Routes[] = [
  serviceRoutes,
  tourRoutes,
  readingRoutes,
  legRoutes,
  eventRoutes,
  documentRoutes,
  changeRoutes,
  crewRoutes,
  locationRoutes,
  flightRoutes,
  signInRoutes,
  accountRoutes,
  planRoutes,
  importRoutes,
];

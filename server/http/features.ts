import { accountRoutes } from "../accounts/routes";
import { signInRoutes } from "../accounts/signInRoutes";
import { planRoutes } from "../plans/routes";
import type { Routes } from "./routes";
import { serviceRoutes } from "./serviceRoutes";

export const FEATURES: Routes[] = [serviceRoutes, signInRoutes, accountRoutes, planRoutes];

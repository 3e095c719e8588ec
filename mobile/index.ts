import "./src/device/startUp";

import { registerRootComponent } from "expo";

import { App } from "./App";
import { runWhileClosed } from "./src/device/backgroundTask";
import { catchUpInBackground } from "./src/store/runningApp";

runWhileClosed(catchUpInBackground);
registerRootComponent(App);

// `npm run expo -- ARGS`: Expo's CLI, once the icons and data that the app needs are made.
import { runExpo } from "./lib/expo.js";

await runExpo(process.argv.slice(2));

// `npm run demo`
import { runDemo } from "./runDemo";

await runDemo();

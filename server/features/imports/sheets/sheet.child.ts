import { readFile } from "node:fs/promises";

import { readSheetFile } from "./readFile";
import { serveTask } from "../reader/serveTask";
import type { SheetTask } from "../reader/task";

serveTask(async (task: SheetTask) => readSheetFile(await readFile(task.path), task));

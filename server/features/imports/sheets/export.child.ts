import { exportRows } from "@lobbycall/domain/sheets/exportRows";

import { writeWorkbook } from "./writeWorkbook";
import { serveTask } from "../reader/serveTask";
import type { ExportTask } from "../reader/task";

serveTask(({ tour, locale }: ExportTask) => writeWorkbook(exportRows(tour, locale)));

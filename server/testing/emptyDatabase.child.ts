// `emptyDatabase.child.ts FOLDER` makes an embedded database there, with every table and queue and no rows.
import { testLog } from "./databases";
import { ALL_JOBS } from "../app/allJobs";
import { openDatabase } from "../app/database";
import { openJobs } from "../platform/jobs";

const database = await openDatabase({ dataDir: process.argv[2], databaseUrl: null }, testLog);
await (await openJobs(database, ALL_JOBS, testLog)).stop();
await database.close();
process.exit(0);

import fs from "node:fs";

// Waiting for the disk at each commit takes longer than a test's own work, and no test cuts the power.
fs.fsyncSync = () => {};

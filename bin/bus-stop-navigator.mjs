#!/usr/bin/env node
import { createRequire } from 'node:module';

const USAGE = `Usage: bus-stop-navigator [--sample]   serve the API and the web app
       bus-stop-navigator admin --help  list the operator's commands
Without --sample it uses the MBTA's feeds. Settings: PORT, HOST, DATA_DIR and those in docs/server.md.`;

const require = createRequire(import.meta.url);
const [first] = process.argv.slice(2);

require('tsx/cjs');
if (first === '--help' || first === '-h') {
  console.log(USAGE);
} else if (first === 'admin') {
  process.argv.splice(2, 1);
  require('../server/admin.ts');
} else {
  process.argv.push('--web');
  require('../server/main.ts');
}

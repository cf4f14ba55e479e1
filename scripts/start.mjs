// `npm start` and `npm run live`: set up what is missing, then serve the API and the web app.
import { buildWeb } from './build.mjs';
import { ensureInstalled } from './setup.mjs';

try {
  ensureInstalled();
  buildWeb();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
await import('../bin/bus-stop-navigator.mjs');

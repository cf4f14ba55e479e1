import { withSharedData } from '../../server/__tests__/support/shared-data';
import * as app from './support';

const { launch, lines, phone, press } = app;
const WATERTOWN = { lat: 42.3666, lon: -71.184 };

withSharedData(test, "the app on the MBTA's own stops", (shared) => {
  app.withBackend({ gtfsSource: shared('mbta/gtfs') });
  beforeEach(() => void (phone.position = WATERTOWN));

  test('acceptance 1: a fresh install in Watertown lists the ten nearest stops with distances', async () => {
    await launch();
    expect(lines(/\d+ feet\. .*, no clues$/)).toHaveLength(10);
    expect(app.page()).toContain('No saved routes yet.');
    expect(app.screenFaults()).toEqual([]);
  });

  test('known fault: stops 2046 and 2048 sound different on Home, Search and Saved Routes', async () => {
    const twins = () => new Set(lines(/Mount Auburn Street at Main Street/));
    await launch();
    expect(twins().size).toBe(2);
    await app.search('main and mt auburn');
    expect(twins().size).toBe(2);
    for (const row of twins()) {
      await press(row);
      expect(app.page()).toContain('Arrival times unavailable.');
      await press(/^Save route 71/);
      await press('Back');
    }
    await app.openTab('Saved');
    expect(lines(/^Route 71/)).toHaveLength(2);
    expect(twins().size).toBe(2);
  });
});

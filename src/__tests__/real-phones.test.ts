// Where a phone's sensors, sound and screen reader do less than their APIs suggest.
import { Image, Platform } from 'react-native';

import * as app from './support';

const { heard, launch, launchNear, page, pass, phone, pointPhone, press, stand, startGuidance, walk } = app;
const onIos = Platform.OS === 'ios' ? test : () => {};

app.withBackend();

describe('the compass', () => {
  /** Where a stop due east is said to be, by a rider who stands with the phone pointing north. */
  async function direction() {
    await pointPhone(0);
    await stand(10);
    return app.lines(/^Distance to the stop/)[0].split(', ')[1];
  }

  test('gives no hour in landscape', async () => {
    await launch();
    await app.proveCompass();
    await startGuidance();
    expect(await direction()).toBe("3 o'clock");
    await app.holdPhone('sideways');
    expect(await direction()).toBe('to the east');
    await app.holdPhone('upright');
    expect(await direction()).toBe("3 o'clock");
  });

  test('is trusted on Android only once it has agreed with GPS, and nowhere once it has disagreed', async () => {
    await launchNear(1, 130);
    await startGuidance();
    expect(await direction()).toBe(Platform.OS === 'ios' ? "3 o'clock" : 'to the east');
    await pointPhone(100);
    await walk(90, 10);
    expect(await direction()).toBe("3 o'clock");
    await pointPhone(180);
    await walk(90, 10);
    expect(await direction()).toBe('to the east');
  });

  test("prefills no direction for a volunteer's clue in landscape", async () => {
    await launchNear(5);
    await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
    await app.openVolunteerStop();
    await press('Add clue');
    const picked = () => {
      const { items, selectedIndex, selected } = app.control(/^Way the rider walks/).props;
      return items[selectedIndex ?? selected].label;
    };
    const unset = picked();
    await app.holdPhone('sideways');
    await pointPhone(0);
    await walk(90, 7);
    expect(picked()).toBe(unset);
    await pointPhone(90);
    await app.holdPhone('upright');
    await walk(90, 7);
    expect(picked()).toMatch(/^Walking east/);
  });
});

describe('sound and pulses', () => {
  test('a walk leaves the audio route alone, and on iOS mixes with other apps', async () => {
    await launch();
    await startGuidance();
    expect(phone.audio).toEqual({
      speakerphone: false,
      ...(Platform.OS === 'ios' && {
        active: true,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      }),
    });
  });

  test.each(['load', 'play'] as const)('the arrival is spoken when the tone fails to %s', async (fault) => {
    phone.audioFault = fault;
    await launchNear(1, 3);
    await startGuidance();
    await app.hearBeacon(0.5, 8);
    expect([phone.tones, await heard()]).toEqual([0, expect.stringContaining('You have arrived')]);
  });

  test('pulses grow stronger, and none is faint', async () => {
    await launchNear(1, 6);
    await startGuidance();
    for (const meters of [6, 2, 0.5]) await app.hearBeacon(meters, 8);
    expect([...new Set(phone.pulses.map(({ style }) => style))]).toEqual(['light', 'medium', 'heavy']);
    expect(phone.pulses.filter(({ faint }) => faint)).toEqual([]);
  });

  onIos('a touch does not cut off a warning', async () => {
    await launch();
    await startGuidance();
    await heard(45);
    for (let second = 0; second < 15 && !phone.announced.length; second++) await pass(1);
    await app.touchScreen();
    await pass(15);
    const warnings = (lines) => lines.filter((line) => line.includes('GPS signal lost')).length;
    expect([warnings(phone.announced), warnings(phone.heardOut)]).toEqual([1, 1]);
  });
});

describe('focus and actions', () => {
  test("a picker's error takes focus, just before the picker", async () => {
    await launchNear(5);
    await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
    await app.openVolunteerStop();
    await press('Add clue');
    await press('Save clue');
    await pass(1);
    expect(phone.focus).toMatch(/^Kind of landmark\. ./);
    const named = app.elements().filter(({ name }) => name === phone.focus);
    expect(named.map(({ role }) => role)).toEqual(['text', 'picker']);
  });

  test("the clue's actions are labelled", async () => {
    await launch();
    await startGuidance();
    const { node } = app.elements().find(({ role }) => role === 'adjustable');
    expect(node.props.accessibilityActions.map(({ label }) => label)).toEqual(['Next clue', 'Previous clue']);
  });
});

describe('each trouble names its cause', () => {
  test.each([
    ['denied', /not allowed|no longer allowed/],
    ['off', /switched off/],
    ['approximate', /approximate|precise/i],
  ])('location %s in mid-walk', async (access, cause) => {
    await launchNear(1, 130);
    await startGuidance();
    await heard(45);
    phone.location = access;
    await pass(30);
    expect(phone.announced.filter((line) => cause.test(line))).toHaveLength(1);
    expect(await heard(0)).not.toContain('GPS signal lost');

    phone.location = 'granted';
    await walk(90, 30);
    expect(await heard()).toMatch(/\d+ feet/);
  });

  test('Home with no GPS signal, until a fix comes', async () => {
    phone.position = null;
    await launch();
    await pass(15);
    expect(page()).toContain('Finding your position.');
    await pass(10);
    expect([page(), phone.announced.join()]).toEqual(
      Array(2).fill(expect.stringContaining('No GPS signal here.')),
    );
    phone.position = app.sampleStop(1);
    await stand(1);
    expect(page()).toMatch(/Nearest stops\nHarbor/);
  });

  test('Home with location switched off and on again, without leaving the app', async () => {
    await launch();
    phone.location = 'off';
    await stand(4);
    expect(page()).toContain('Location is switched off');
    phone.location = 'granted';
    await stand(4);
    expect(page()).toMatch(/Nearest stops\nHarbor/);
  });

  test('a backend that is down is not called offline, and a change of network does not clear it', async () => {
    await launch();
    phone.onlyBackendIsDown = true;
    await app.connect('offline');
    expect(app.lines(/^(Offline|Can't reach)/)).toEqual(["Can't reach the server."]);
    app.renders.count = 0;
    await app.connect('offline');
    expect(app.renders.count).toBe(0);
    await app.connect('online');
    expect(app.lines(/^(Offline|Can't reach)/)).toEqual([]);
  });
});

test.each([
  ['', 'http://192.168.1.20:8081/assets/arrival.wav?platform=ios', 'http://192.168.1.20:8080'],
  ['', 'http://10.0.2.2:8081/assets/arrival.wav', 'http://10.0.2.2:8080'],
  [' https://stops.example.org/ ', 'http://localhost:8081/assets/arrival.wav', 'https://stops.example.org'],
])('a development build given "%s", with assets from %s, uses %s', (setting, uri, expected) => {
  const before = process.env.EXPO_PUBLIC_API_URL;
  process.env.EXPO_PUBLIC_API_URL = setting;
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri });
  const used = jest.requireActual('@/services/device/environment').apiUrl();
  process.env.EXPO_PUBLIC_API_URL = before;
  expect(used).toBe(expected);
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { render } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';

import * as app from './support';

const { connect, launch, launchNear, network, openTab, pass, phone, press, releaseAnswers } = app;

app.withBackend();

/** Audits the screen, once its words show that it is in the state meant. */
function audit(state: string | RegExp) {
  expect(app.page()).toMatch(state);
  expect(app.screenFaults()).toEqual([]);
}

async function auditDialog(opener, state) {
  await press(opener);
  audit(state);
  await pass(1);
  expect(phone.focus).toBe(app.heading());
  await press(/^(Cancel|Close|Keep editing)$/);
}

async function asVolunteerNear(number, who = app.SAMPLE_SIGN_INS.volunteer) {
  await launchNear(number);
  await app.signIn(who);
}

/** Each screen, taken through every state that it has. */
const TOURS = {
  async HomeScreen() {
    phone.position = null;
    phone.connection = 'hanging';
    await launch();
    audit('Finding your position.');
    phone.position = app.sampleStop(1);
    await app.stand(1);
    audit('Loading nearby stops.');
    await pass(10);
    audit('No stops near here are stored');
    await connect('online');
    await press('Try again');
    audit('5 clues');
    await app.walk(270, 40);
    await connect('offline');
    audit(/Offline\.[^]*You have moved/);
    await connect('online');
    phone.position = { lat: 42.6, lon: -70.3 };
    await app.stand(1);
    audit('No bus stops within');
    phone.location = 'denied';
    await app.leaveApp();
    await app.returnToApp();
    audit('Open location settings');
  },

  async StopSearchScreen() {
    await launch();
    await app.search('70');
    audit('Route 70 inbound');
    await app.search('nowhere');
    audit('No stops found.');
    await app.search('');
    audit('Type a street');
    await app.search('x'.repeat(101));
    audit('too long');
    await connect('offline');
    await app.search('harbor');
    audit('only stops stored on this phone');
  },

  async StopDetailScreen() {
    phone.location = 'off';
    await launch();
    await app.search('anchor');
    await connect('hanging');
    await press(/70 to Lighthouse/);
    audit('Loading this stop.');
    await pass(10);
    audit('This stop is not stored');
    await connect('online');
    await press('Try again');
    await press('Walking east');
    audit(/Route 70 inbound[^]*Clue 3 of 3/);
    await auditDialog('Start guidance', "Guidance can't start");
    await auditDialog('Report problem', 'Report a problem');
    await connect('offline');
    jest.setSystemTime(Date.now() + 300_000);
    await pass(60);
    audit(/Closures could not be checked[^]*No connection/);

    await connect('online');
    phone.location = 'granted';
    await press('Back');
    await app.search('lantern and harbor');
    await press(/^This stop is closed\. Lantern Avenue at Harbor/);
    audit(/This stop is closed[^]*Route 71 inbound\. To/);
    await auditDialog('Start guidance', /Buses may not stop here[^]*Nearest open stops/);
  },

  async GuidanceScreen() {
    await launchNear(1, 60);
    await app.startGuidance();
    audit('No position yet');
    await app.walk(90, 5);
    audit(/Distance to the stop: \d+ feet/);
    await app.walk(90, 25);
    await app.hearBeacon(2, 3);
    audit(/Clue 1 of 3[^]*Beacon: near/);
    await auditDialog('More about this walk', 'Which way are you walking?');
    await connect('offline');
    await pass(12);
    audit('GPS signal lost');
    await auditDialog('More about this walk', 'Offline.');
    await press("I'm at the stop");
    audit('Wait beside the sign');
    expect(phone.announced.flatMap(app.speechFaults)).toEqual([]);
  },

  async ArrivalsScreen() {
    await launch();
    network.slow = /predictions/;
    await openTab('Arrivals');
    audit('Checking times');
    await releaseAnswers();
    audit(/Route 70\nRoute 70 inbound/);
    await press('Saved routes only');
    audit('No buses due nearby on your saved routes.');
    await press('Saved routes only');
    await connect('offline');
    await pass(30);
    audit('No connection.');
  },

  async SavedRoutesScreen() {
    await launch();
    await openTab('Saved');
    audit('No saved routes yet.');
    await openTab('Home');
    await app.openNearestStop();
    await press(/^Save route 70/);
    await press(/^Save route 71/);
    await openTab('Saved');
    audit(/Route 70[^]*Route 71/);
    await press('Reorder or delete');
    audit('Move up: Route 71');
    await auditDialog(/^Delete: Route 70/, 'Delete this saved route?');
  },

  async AccountScreen() {
    await launch();
    await openTab('Account');
    audit('Riders need no account.');
    await press('I need an account');
    await press('Create account');
    audit('Enter an email address');
    await press('I have an account');
    await connect('offline');
    await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
    audit("Can't reach the server.");
    await connect('online');
    await app.signIn(app.SAMPLE_SIGN_INS.volunteer);
    audit('Role: volunteer');
    await auditDialog('Delete account', 'Delete your account?');
  },

  async VolunteerMapScreen() {
    await asVolunteerNear(1);
    await press('Volunteer map');
    audit('5 clues');
    await connect('offline');
    phone.position = { lat: 42.6, lon: -70.3 };
    await app.stand(1);
    audit('No stops near here are stored');
  },

  async VolunteerStopScreen() {
    await asVolunteerNear(1);
    network.slow = /clues$/;
    await app.openVolunteerStop();
    audit('Loading clues.');
    await releaseAnswers();
    audit('Edit clue 5');
    await auditDialog('Delete clue 1', 'Delete this clue?');
    await press('Back');
    await press(/Mount Gull Terrace, .* 70 to Lighthouse/);
    audit('No clues here yet.');
    await press('Back');
    await connect('offline');
    await press(/Anchor Lane, .* 70 to Tidewater/);
    audit('This list may be out of date.');
    await connect('online');
    await press('Back');
    await press(/opposite Saint Elmo Road/);
    await auditDialog('Flag clue 1', 'Flag this clue');
  },

  async ClueEditorScreen() {
    await asVolunteerNear(1);
    await app.openVolunteerStop();
    await press('Edit clue 1');
    audit(/Edit your clue[^]*An iron fence/);
    await press('Back');
    await press('Add clue');
    audit('Fill in the text');
    await app.type('Clue text', 'Short');
    await press('Save clue');
    audit(/too short[^]*Choose the way[^]*Enter a distance[^]*Confirm that/);
    await auditDialog('Back', 'Discard this clue?');
  },

  async ModerationScreen() {
    await asVolunteerNear(1, app.SAMPLE_SIGN_INS.moderator);
    await connect('hanging');
    await press('Moderation queue');
    audit('Loading clues.');
    await pass(10);
    audit('The server is taking too long');
    await connect('online');
    await press('Refresh the queue');
    audit(/1 flag\.[^]*Dismiss report 1/);
    await auditDialog('Reject clue 1', 'Reject this clue');
    await auditDialog('Retire clue 1', 'Retire this clue?');
    for (const name of ['Approve clue 1', 'Approve clue 1', 'Dismiss report 1']) await press(name);
    audit(/No clues are waiting[^]*No reports are waiting/);
  },

  async PreferencesScreen() {
    await launch();
    await openTab('Settings');
    audit('MassDOT');
    phone.storageFault = 'full';
    await press('Meters');
    audit('could not be stored');
  },
};

test.each(Object.keys(TOURS))('acceptance 12: every control has a name and a role on %s', (name) =>
  TOURS[name](),
);

test('no screen is without an audit', () => {
  const files = readdirSync(join(__dirname, '../screens')).filter((file) => file.endsWith('Screen.tsx'));
  expect(files.map((file) => file.replace('.tsx', '')).sort()).toEqual(Object.keys(TOURS).sort());
});

test('the audit finds each kind of fault', async () => {
  const button = { accessibilityRole: 'button', onPress() {} } as const;
  await render(
    <View>
      <Pressable {...button} />
      <Pressable onPress={button.onPress} accessibilityLabel="Go" />
      <Pressable {...button} accessibilityLabel="Go" />
      <Pressable {...button} accessibilityLabel="Row">
        <Pressable {...button} accessibilityLabel="Save" />
      </Pressable>
      <Text>Due in 4 min</Text>
      <Text>guidance.missing</Text>
    </View>,
  );
  expect(app.screenFaults()).toEqual([
    'no heading first',
    'no name: ""',
    'no role: "Go"',
    'a shared name: "Go"',
    'nested: "Row"',
    'a bare unit in "Due in 4 min"',
    'no words in "guidance.missing"',
  ]);
});

// What a person does: controls are found by what a screen reader calls them.
import { fireEvent } from '@testing-library/react-native';

import { moveBy } from '@/core/utils/geometry';

import { SAMPLE_STOPS } from '../../../server/sample/neighborhood';
import { happen, launch, pass } from './app';
import { phone, reading } from './phone';
import { control, elements, heading } from './screen-reader';

async function fire(node, event, ...details) {
  await fireEvent(node, event, ...details);
  await happen();
}

export const press = (name) => fire(control(name), 'press');
export const type = (name, text) => fire(control(name), 'changeText', text);
export const perform = (name, actionName) =>
  fire(control(name), 'accessibilityAction', { nativeEvent: { actionName } });

export function pick(name, label) {
  const picker = control(name);
  const position = picker.props.items.findIndex((item) => item.label.split(',')[0] === label);
  const nativeEvent = { position, newIndex: position, newValue: picker.props.items[position].value };
  return fire(picker, picker.props.onSelect ? 'select' : 'change', { nativeEvent });
}

export const openTab = (label) => press(new RegExp(`^${label}(, tab, \\d of 5)?$`));
export const sampleStop = (number) => SAMPLE_STOPS[number - 1]!;

/** Opens the app some metres west of a sample stop. */
export function launchNear(number, meters = 20) {
  phone.position = moveBy(sampleStop(number), 270, meters);
  return launch();
}

export async function openNearestStop() {
  const all = elements();
  await press(all[all.findIndex(({ name }) => name === 'Nearest stops') + 1].name);
}

export async function startGuidance() {
  await openNearestStop();
  await press('Start guidance');
}

export async function search(query) {
  await type(/^Search stop or route/, query);
  if (heading() !== 'Search') await press('Search');
  await pass(2);
}

export async function signIn({ email, password }) {
  if (heading() !== 'Sign in or sign up') await openTab('Account');
  await type(/^Email/, email);
  await type(/^Password/, password);
  await press('Sign in');
}

/** Opens the nearest stop's clues, as a signed-in volunteer on the Account screen. */
export async function openVolunteerStop() {
  await press('Volunteer map');
  await openNearestStop();
}

export async function fillClue(text) {
  await pick('Kind of landmark', 'Curb');
  await type('Clue text', text);
  await pick('Way the rider walks toward the sign', 'Walking east');
  await type('Distance from the sign, in feet', '30 ft');
  await press('This is a permanent landmark');
}

/** Saving may wait for the next fix. */
export async function saveClue() {
  await press('Save clue');
  await happen(() => phone.events.emit('fix', reading()));
}

export async function writeClue(text) {
  await press('Add clue');
  await fillClue(text);
  await saveClue();
}

export async function reportProblem(reason) {
  await press('Report problem');
  await type('What is wrong at this stop?', reason);
  await press('Send report');
}

const PACE_MPS = 1.25;

export const stand = (seconds) => pass(seconds, () => void phone.events.emit('fix', reading()));

export const walk = (bearing, meters) =>
  pass(meters / PACE_MPS, () => {
    phone.position = moveBy(phone.position!, bearing, PACE_MPS);
    phone.events.emit('fix', reading({ heading: bearing, speed: PACE_MPS }));
  });

const BEACON = { uuid: '5a3b1e00-0000-4000-8000-000000000000', major: 1, minor: 1 };
const FRAME = [2, 0x15, ...Buffer.from(BEACON.uuid.replace(/-/g, ''), 'hex'), 0, 1, 0, 1, 0xc5];

/** Stands this far from the first sample stop's beacon, as each platform's radio would hear it. */
export const hearBeacon = (meters, seconds) =>
  pass(seconds, () => {
    const rssi = Math.round(-59 - 20 * Math.log10(meters));
    phone.events.emit('fix', reading());
    phone.events.emit('onPacket', { ...BEACON, rssi });
    phone.events.emit('peripheral', {
      rssi,
      advertising: { manufacturerData: { '004c': { bytes: FRAME } } },
    });
  });

/** All that the screen reader has been given since the last call, once it has had time to say it. */
export async function heard(seconds = 30) {
  await stand(seconds);
  return phone.announced.splice(0).join('\n');
}

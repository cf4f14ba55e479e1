// Launches the whole app on the pretend phone, and moves its world along.
import './native';

import { setImmediate as nextTurn } from 'node:timers/promises';

import { act, cleanup, render } from '@testing-library/react-native';
import { createElement, Profiler } from 'react';

import { awaitAnswers, network, resetNetwork } from './network';
import { phone, resetPhone } from './phone';
import { cutOffScreenReader } from './voices';

// A launch runs the app's modules afresh. The libraries hold nothing of the app's, so they are loaded once.
const LIBRARIES = [
  'react',
  'react-native-css-interop',
  'react-native-css-interop/jsx-runtime',
  'react-native-gesture-handler',
  'react-native-svg',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@react-navigation/bottom-tabs',
  'axios',
  'expo',
  'expo-constants',
  'i18next',
  'tailwind-merge',
  'zod',
];
const reactNative = jest.requireActual('react-native');
const parts = {};
const keptParts = new Proxy(reactNative, { get: (_, part) => (parts[part] ??= reactNative[part]) });
jest.doMock('react-native', () => keptParts);
for (const name of LIBRARIES) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

export const renders = { count: 0 };

/** Drops every timer, and keeps the time of day. */
const freshTimers = () =>
  jest.useFakeTimers({ now: Date.now(), doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

beforeEach(() => {
  freshTimers();
  resetPhone();
  resetNetwork();
});

afterEach(async () => {
  await kill();
  jest.useRealTimers();
});

/** Does something, then lets the app and the backend finish all that follows from it. No time passes. */
export async function happen(action: () => unknown = () => {}) {
  await act(async () => void (await action()));
  for (let busy = true; busy;) {
    await act(async () => {
      await nextTurn();
      busy = await awaitAnswers();
      await nextTurn();
    });
  }
}

/** Lets time pass, doing `eachSecond` at the start of each second. */
export async function pass(seconds, eachSecond = () => {}) {
  for (let second = 0; second < seconds; second++) {
    await happen(() => (eachSecond(), jest.advanceTimersByTimeAsync(1000)));
  }
}

/** Ends the app as the system does: it has no chance to store anything more. */
export async function kill() {
  const storage = new Map(phone.storage);
  await happen();
  await cleanup();
  freshTimers();
  phone.events.removeAllListeners();
  phone.saying = { screenReader: [], ownVoice: [] };
  phone.appState = 'active';
  phone.storage = storage;
}

/** Starts the app, killing it first if it is running. Only what it stored survives. */
export async function launch() {
  await kill();
  jest.resetModules();
  const app = createElement(jest.requireActual('../../../App').App);
  await render(createElement(Profiler, { id: 'app', onRender: () => renders.count++ }, app));
  await happen();
}

export const connect = (connection) =>
  happen(() => {
    phone.connection = connection;
    phone.events.emit('connection');
  });

export const releaseAnswers = () =>
  happen(() => {
    network.slow = null;
    network.held.splice(0).forEach((release) => release());
  });

const becomes = (state) =>
  happen(() => {
    // The screen reader turns to whatever is now in front, and reports no end.
    if (state !== 'active') phone.saying.screenReader = [];
    phone.appState = state;
    phone.events.emit('app change', state);
  });

export const leaveApp = () => becomes('background');
export const returnToApp = () => becomes('active');

/** A touch silences the screen reader, except at iOS's high priority, which older versions ignore. */
export const touchScreen = ({ evenHighPriority = false } = {}) =>
  happen(() => cutOffScreenReader(evenHighPriority));

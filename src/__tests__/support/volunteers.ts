import { randomUUID } from 'node:crypto';

import * as app from '.';

export const newText = () => `A stone post marked ${randomUUID()}.`;
export const queued = async (text) => (await app.queuedClues()).filter((clue) => clue.text === text);
export const numberOf = (text) => /^Clue (\d+)/.exec(app.lines().find((line) => line.includes(text))!)![1];

export async function volunteerAtStop() {
  const who = await app.newAccount();
  await app.launchNear(5);
  await app.signIn(who);
  await app.openVolunteerStop();
  return who;
}

export async function openQueue() {
  await app.launch();
  await app.signIn(app.SAMPLE_SIGN_INS.moderator);
  await app.press('Moderation queue');
}

// Writes assets/arrival.wav: two soft rising notes. Run with `npx tsx scripts/make-tone.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const RATE_HZ = 22_050;
const LENGTH_S = 0.6;
/** G5 and C6: above the rumble of traffic, and within a phone speaker's range. */
const NOTES = [
  { hz: 783.99, startS: 0 },
  { hz: 1046.5, startS: 0.16 },
];
const ATTACK_S = 0.015;
const DECAY_S = 0.14;
const VOLUME = 0.55;

function levelAt(seconds: number): number {
  const notes = NOTES.map(({ hz, startS }) => {
    const age = Math.max(0, seconds - startS);
    return Math.min(1, age / ATTACK_S) * Math.exp(-age / DECAY_S) * Math.sin(2 * Math.PI * hz * age);
  });
  // Fading to silence keeps the end from clicking.
  const fade = Math.min(1, (LENGTH_S - seconds) / DECAY_S);
  return VOLUME * fade * notes.reduce((sum, note) => sum + note);
}

const samples = Math.round(RATE_HZ * LENGTH_S);
const wav = Buffer.alloc(44 + 2 * samples);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // format chunk size
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // mono
wav.writeUInt32LE(RATE_HZ, 24);
wav.writeUInt32LE(2 * RATE_HZ, 28); // bytes a second
wav.writeUInt16LE(2, 32); // bytes a sample
wav.writeUInt16LE(16, 34); // bits a sample
wav.write('data', 36);
wav.writeUInt32LE(2 * samples, 40);
for (let i = 0; i < samples; i++) wav.writeInt16LE(Math.round(32_767 * levelAt(i / RATE_HZ)), 44 + 2 * i);

writeFileSync(join(__dirname, '../assets/arrival.wav'), wav);

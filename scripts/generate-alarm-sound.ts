// Writes assets/alarm.wav: three falling two-tone pulses and a pause, as a loop.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './environment';

const SAMPLE_RATE = 16_000;
const LOOP_SECONDS = 3;
const TONE_SECONDS = 0.2;
const FADE_SECONDS = 0.01;
const TONE_FREQUENCIES = [988, 740, 988, 740, 988, 740];

function getAmplitude(seconds: number): number {
  const frequency = TONE_FREQUENCIES[Math.floor(seconds / TONE_SECONDS)];
  if (!frequency) return 0;
  const toneSeconds = seconds % TONE_SECONDS;
  const envelope = Math.min(1, toneSeconds / FADE_SECONDS, (TONE_SECONDS - toneSeconds) / FADE_SECONDS);
  const angle = 2 * Math.PI * frequency * toneSeconds;
  // The third harmonic lies where a phone's speaker is loudest and machinery is quietest.
  return envelope * (0.7 * Math.sin(angle) + 0.35 * Math.sin(3 * angle));
}

function encodeWave(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk.
  header.writeUInt16LE(1, 20); // PCM.
  header.writeUInt16LE(1, 22); // Mono.
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * samples.BYTES_PER_ELEMENT, 28);
  header.writeUInt16LE(samples.BYTES_PER_ELEMENT, 32);
  header.writeUInt16LE(8 * samples.BYTES_PER_ELEMENT, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const samples = Int16Array.from({ length: SAMPLE_RATE * LOOP_SECONDS }, (_, index) =>
  Math.round(32_767 * getAmplitude(index / SAMPLE_RATE)),
);
writeFileSync(path.join(ROOT_DIRECTORY, 'assets/alarm.wav'), encodeWave(samples));

import { createHash } from 'node:crypto';

/** Returns a seeded replacement for Math.random. */
export function createRandom(seed) {
  let drawCount = 0;
  return () => createHash('md5').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

export function pickRandom(random, values) {
  return values[Math.floor(random() * values.length)];
}

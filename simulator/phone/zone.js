import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`, on which setting TZ does nothing.
const { env } = runInThisContext('process');

/** Moves this whole process to a zone. */
export function setZone(zone) {
  env.TZ = zone;
}

export const currentZone = () => env.TZ;

import type { GroupDrive } from './diagramTypes';

/** In points, along the wire. */
export const PARTICLE_SPACING = 16;

const BASE_SPEED = 6;
const SPEED_PER_DECADE = 24;
const MAX_SPEED = 80;

export function calculateGlowOpacity(drive: GroupDrive | null): number {
  return drive ? Math.min(1, drive.currentAmps / drive.typicalAmps) : 0;
}

/** Returns points per second, logarithmic in the current and capped at about 1.2 A. */
export function calculateParticleSpeed(currentAmps: number): number {
  return Math.min(MAX_SPEED, BASE_SPEED + SPEED_PER_DECADE * Math.log10(1 + currentAmps * 1000));
}

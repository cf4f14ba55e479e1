import type { Offset } from '../../utils/geometry';

/** A constant-velocity Kalman filter. Both axes have the same noise, so they share one covariance. */
export interface Estimate extends Offset {
  velocity: Offset;
  positionVar: number;
  crossVar: number;
  velocityVar: number;
}

const FIRST_SPEED_MPS = 4;
const WALKING_ACCELERATION_MPS2 = 0.2;
/** A bus changes speed far faster than a walker. */
const ACCELERATION_PER_MPS = 0.12;

export const speedOf = ({ velocity }: Estimate): number => Math.hypot(velocity.x, velocity.y);

export const firstEstimate = ({ x, y }: Offset, noiseM: number): Estimate => ({
  x,
  y,
  velocity: { x: 0, y: 0 },
  positionVar: noiseM ** 2,
  crossVar: 0,
  velocityVar: FIRST_SPEED_MPS ** 2,
});

export function predict(estimate: Estimate, seconds: number): Estimate {
  const { x, y, velocity, positionVar, crossVar, velocityVar } = estimate;
  const wander = (WALKING_ACCELERATION_MPS2 + ACCELERATION_PER_MPS * speedOf(estimate)) ** 2 * seconds;
  return {
    x: x + velocity.x * seconds,
    y: y + velocity.y * seconds,
    velocity,
    positionVar: positionVar + 2 * crossVar * seconds + (velocityVar + wander / 3) * seconds ** 2,
    crossVar: crossVar + (velocityVar + wander / 2) * seconds,
    velocityVar: velocityVar + wander,
  };
}

/** Takes in one measurement of the position or of the velocity. */
export function correct(
  estimate: Estimate,
  what: 'position' | 'velocity',
  seen: Offset,
  noise: number,
): Estimate {
  const { x, y, velocity, positionVar, crossVar, velocityVar } = estimate;
  const [expected, withPosition, withVelocity, variance] =
    what === 'position'
      ? [estimate, positionVar, crossVar, positionVar]
      : [velocity, crossVar, velocityVar, velocityVar];
  const positionGain = withPosition / (variance + noise ** 2);
  const velocityGain = withVelocity / (variance + noise ** 2);
  const miss = { x: seen.x - expected.x, y: seen.y - expected.y };
  return {
    x: x + positionGain * miss.x,
    y: y + positionGain * miss.y,
    velocity: { x: velocity.x + velocityGain * miss.x, y: velocity.y + velocityGain * miss.y },
    positionVar: positionVar - positionGain * withPosition,
    crossVar: crossVar - positionGain * withVelocity,
    velocityVar: velocityVar - velocityGain * withVelocity,
  };
}

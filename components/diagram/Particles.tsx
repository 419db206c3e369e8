import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import { BOARD_COLORS } from '@/constants/theme';
import { useParticlePhase } from '@/hooks/useParticlePhase';
import { calculateParticleSpeed, PARTICLE_SPACING } from '@/models/diagram/animationValues';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// A very short dash with round caps is a dot, so one path draws any number of particles.
const DASH_LENGTH = 0.1;
const PARTICLE_STROKE = {
  fill: 'none',
  stroke: BOARD_COLORS.particle,
  strokeWidth: 4,
  strokeLinecap: 'round',
  strokeDasharray: [DASH_LENGTH, PARTICLE_SPACING - DASH_LENGTH],
} satisfies PathProps;

export function StaticParticles({ path }: { path: string }): ReactNode {
  return <Path d={path} {...PARTICLE_STROKE} strokeDashoffset={PARTICLE_SPACING / 2} />;
}

interface MovingParticlesProps {
  path: string;
  currentAmps: number;
  isRunning: boolean;
}

export function MovingParticles({ path, currentAmps, isRunning }: MovingParticlesProps): ReactNode {
  const phase = useParticlePhase(calculateParticleSpeed(currentAmps), isRunning);
  // A decreasing offset moves the dashes towards the end of the path, from + to −.
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: PARTICLE_SPACING - (phase.get() % PARTICLE_SPACING),
  }));
  return <AnimatedPath testID="particle-path" d={path} {...PARTICLE_STROKE} animatedProps={animatedProps} />;
}

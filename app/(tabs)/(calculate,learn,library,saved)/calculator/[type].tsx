import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CircuitScreen } from '@/components/calculator/CircuitScreen';
import { CalculatorResults } from '@/components/results/CalculatorResults';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CALCULATOR_TYPES } from '@/constants/circuitTypes';

export default function CalculatorRoute(): ReactNode {
  const params = useLocalSearchParams();
  const type = CALCULATOR_TYPES.find((candidate) => candidate === params.type);
  return type ? <CircuitScreen key={type} type={type} results={CalculatorResults} /> : <NotFoundScreen />;
}

import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

export function HubButton({ variant }: { variant?: 'primary' | 'secondary' }): ReactNode {
  const navigation = useNavigation();

  // From another tab, router.navigate('/') pushes a second hub and router.dismissTo('/') does nothing.
  function popToHub(): void {
    const params = { screen: '(calculate)', params: { screen: 'index', pop: true } };
    navigation.dispatch(CommonActions.navigate('(tabs)', params, { pop: true }));
  }

  return <Button title="Go to the calculators" variant={variant} onPress={popToHub} />;
}

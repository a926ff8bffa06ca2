import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RoundIconButton } from './RoundIconButton';

export type BackButtonType = 'back' | 'close';

interface BackButtonProps {
  type?: BackButtonType;
  disabled?: boolean;
}

export function BackButton({ type = 'back', disabled }: BackButtonProps): ReactElement {
  const navigation = useNavigation();

  return (
    <RoundIconButton
      icon={type === 'back' ? 'chevron-left' : 'close'}
      accessibilityLabel={type === 'back' ? 'Back' : 'Close'}
      disabled={disabled}
      onPress={() => navigation.goBack()}
    />
  );
}

import type { ContentLink } from '@reefcall/core/contentLink';
import type { ReactElement } from 'react';

import { useShareContent } from '../hooks/useShareContent';
import { RoundIconButton } from './ui/RoundIconButton';

interface ShareButtonProps {
  title: string;
  link: ContentLink;
}

export function ShareButton({ title, link }: ShareButtonProps): ReactElement {
  const shareContent = useShareContent();
  return (
    <RoundIconButton
      icon="share-variant-outline"
      accessibilityLabel="Share"
      onPress={() => shareContent(title, link)}
    />
  );
}

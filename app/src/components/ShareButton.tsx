import { getContentUrl, type ContentLink } from '@reefcall/core/contentLink';
import type { ReactElement } from 'react';
import { Share } from 'react-native';

import { useFeedback } from '../hooks/useFeedback';
import { RoundIconButton } from './ui/RoundIconButton';

interface ShareButtonProps {
  title: string;
  link: ContentLink;
}

export function ShareButton({ title, link }: ShareButtonProps): ReactElement {
  const { showError } = useFeedback();

  function shareLink(): void {
    Share.share({ title, message: `${title} on Reefcall\n${getContentUrl(link)}` }).catch(showError);
  }

  return <RoundIconButton icon="share-variant-outline" accessibilityLabel="Share" onPress={shareLink} />;
}

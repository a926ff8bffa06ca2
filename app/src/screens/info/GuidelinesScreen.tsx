import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { StackScreen } from '../../components/ui/StackScreen';
import { useContactSupport } from '../../hooks/useContactSupport';
import { InfoPage, type InfoSection } from './InfoPage';

const SECTIONS: InfoSection[] = [
  {
    icon: 'hand-heart-outline',
    title: 'Treat people well',
    text: 'We don’t tolerate harassment, hate, threats or sexual content. Don’t share anyone’s private details.',
  },
  {
    icon: 'check-decagram-outline',
    title: 'Tell it as it is',
    text: 'Divers plan around what you write. State your real certification, and review only sites that you have dived.',
  },
  {
    icon: 'lifebuoy',
    title: 'Keep it safe',
    text: 'Don’t urge anyone to dive beyond their training, or where diving is forbidden.',
  },
  {
    icon: 'turtle',
    title: 'Leave the sea as you found it',
    text: 'Don’t touch, chase or take. Think twice before pinning a fragile wreck or a rare animal.',
  },
  {
    icon: 'image-outline',
    title: 'Post what is yours',
    text: 'Use your own words and photos. No spam, and no events that aren’t real.',
  },
  {
    icon: 'flag-outline',
    accent: 'warning',
    title: 'Report what breaks these rules',
    text: 'Choose Report or Block from any “…” menu. A person reviews every report, and can remove content or suspend an account.',
  },
];

export function GuidelinesScreen(): ReactElement {
  const contactSupport = useContactSupport();

  return (
    <StackScreen title="Guidelines">
      <InfoPage heading="Be a good buddy" sections={SECTIONS}>
        <Button variant="outline" icon="email-outline" label="Contact support" onPress={contactSupport} />
      </InfoPage>
    </StackScreen>
  );
}

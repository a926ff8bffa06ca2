import type { ReactElement } from 'react';

import { StackScreen } from '../../components/ui/StackScreen';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { InfoPage, type InfoSection } from './InfoPage';
import { SafetyAcknowledgement } from './SafetyAcknowledgement';

const SECTIONS: InfoSection[] = [
  {
    icon: 'alert-outline',
    accent: 'warning',
    title: 'You are responsible for your dive',
    text: 'Diving can cause serious injury or death. Stay within your training and fitness, and call off any dive that feels wrong.',
  },
  {
    icon: 'school-outline',
    title: 'Reefcall is not training',
    text: 'It replaces no training, certification or local briefing.',
  },
  {
    icon: 'card-account-details-outline',
    title: 'We don’t verify credentials',
    text: 'Certifications are self-stated. Ask to see a new buddy’s or organiser’s card, and agree a plan first.',
  },
  {
    icon: 'waves',
    title: 'Check conditions yourself',
    text: 'Site details, forecasts and tides can be wrong or out of date. Never use them to navigate.',
  },
  {
    icon: 'access-point',
    accent: 'beacon',
    title: 'A Beacon is not an emergency signal',
    text: 'Nobody monitors Beacons. In an emergency, call the local emergency services or coastguard.',
  },
];

export function SafetyNoticeScreen({ route }: StackScreenProps<'SafetyNotice'>): ReactElement {
  const requiresAcknowledgement = route.params?.requiresAcknowledgement ?? false;

  return (
    <StackScreen
      title="Safety notice"
      backType={requiresAcknowledgement ? 'close' : 'back'}
      footer={requiresAcknowledgement && <SafetyAcknowledgement />}
    >
      <InfoPage heading="Diving has real risks" sections={SECTIONS} />
    </StackScreen>
  );
}

import type { ReactElement } from 'react';

import { StackScreen } from '../../components/ui/StackScreen';
import { InfoPage, type InfoSection } from './InfoPage';

const SECTIONS: InfoSection[] = [
  {
    icon: 'earth',
    title: 'What anyone can see',
    text: 'Your profile, sites, Beacons, reviews and sightings, and the events and groups that you create or join. A chat is shown to the group’s members.',
  },
  {
    icon: 'lock-outline',
    title: 'What other divers can’t see',
    text: 'Your e-mail address, settings, notifications and reports. Moderators see a report and a copy of what was reported.',
  },
  {
    icon: 'crosshairs-gps',
    title: 'Your location',
    text: 'It is read only while the app is open, and rounded to about 2 km before it is stored or shared. A pin that you set yourself is exact. Turning Beacon alerts off erases the stored position.',
  },
  {
    icon: 'camera-outline',
    title: 'Your photos',
    text: 'The position and camera details hidden in a photo are removed on your phone, before it is uploaded.',
  },
  {
    icon: 'server-outline',
    title: 'Who handles your data',
    text: 'Google Firebase stores it, Mapbox supplies the map, and iNaturalist receives species searches without your name. There are no advertising trackers.',
  },
  {
    icon: 'exit-run',
    title: 'Leaving',
    text: 'You can export your data or remove your account in Settings. Removal is immediate. Your chat messages and the sites you added stay, without your name.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      <InfoPage heading="Your data, in brief" sections={SECTIONS} />
    </StackScreen>
  );
}

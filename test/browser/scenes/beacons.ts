import { getSeededBeaconId } from '../../../dev/seed/seedBeacons';
import { getSeededSiteId } from '../../../dev/seed/seedSites';
import { pressButtons } from '../pressButtons';
import type { Scene } from '../scene';

const SITE_PATH = `/site/${getSeededSiteId('Jackson Reef')}`;

export const scenes: Scene[] = [
  { name: 'beacon', path: `/beacon/${getSeededBeaconId('amira')}`, login: 'diver' },
  { name: 'beacon-joined', path: `/beacon/${getSeededBeaconId('amira')}`, login: 'organiser' },
  {
    name: 'beacon-own-joiners',
    path: `/beacon/${getSeededBeaconId('jonas')}`,
    login: 'organiser',
    steps: pressButtons(/are in$/),
  },
  { name: 'beacon-approximate', path: `/beacon/${getSeededBeaconId('alexandra')}` },
  { name: 'beacon-cancelled', path: `/beacon/${getSeededBeaconId('tariq')}`, login: 'diver' },
  { name: 'beacon-form', path: '/', login: 'diver', steps: pressButtons('Drop Beacon') },
  {
    name: 'beacon-form-time',
    path: SITE_PATH,
    login: 'diver',
    steps: pressButtons('Drop Beacon here', /^Planned time/),
  },
  {
    name: 'beacon-form-second',
    path: SITE_PATH,
    login: 'organiser',
    steps: pressButtons('Drop Beacon here'),
  },
  { name: 'beacon-alerts-offer', path: '/', login: 'moderator' },
  { name: 'notifications', path: '/profile', login: 'organiser', steps: pressButtons(/^Notifications, /) },
  {
    name: 'notification-settings',
    path: '/profile',
    login: 'diver',
    steps: pressButtons(/^Notifications, /, 'Notification settings'),
  },
];

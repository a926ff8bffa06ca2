const requestId = 'request-id';
const position = { lat: 28, lng: 34.46 };
const member = { groupId: 'group', userId: 'member' };

const eventDetails = {
  type: 'trip',
  title: 'Tiran day trip',
  description: 'Three dives',
  location: { kind: 'venue', name: 'The jetty', position },
  schedule: { start: '2099-03-26T08:00', end: '2099-03-27T17:00' },
  itinerary: [{ title: 'Check dive', notes: 'Bring a torch' }],
  capacity: 12,
  groupId: 'group',
};

const siteFields = {
  ...position,
  name: 'Coral Steps',
  minDepthM: 4,
  maxDepthM: 18,
  difficulty: 1,
  entry: 'shore',
  description: 'Sandy entry',
};

/** For each callable, an input that its schema accepts, with every field set. */
export const VALID_INPUTS: Record<string, object> = {
  cancelBeacon: { beaconId: 'beacon' },
  cancelEvent: { eventId: 'event', scope: 'occurrence' },
  createBeacon: { requestId, location: { siteId: 'site' }, plannedAt: 0, note: 'Two dives' },
  createEvent: { requestId, details: eventDetails, occurrenceCount: 1 },
  createProfile: { displayName: 'Test Diver' },
  createReport: { targetType: 'event', targetId: 'event', reason: 'spam', details: 'An advert' },
  deleteAccount: { confirmation: 'REMOVE' },
  deleteGroup: { groupId: 'group' },
  deleteSite: { siteId: 'site' },
  exportAccount: {},
  getConditions: { siteId: 'site' },
  getCurrentConditions: { siteIds: ['site'] },
  getTides: { siteId: 'site' },
  joinBeacon: { beaconId: 'beacon' },
  joinEvent: { eventId: 'event' },
  joinGroup: { groupId: 'group' },
  leaveBeacon: { beaconId: 'beacon' },
  leaveEvent: { eventId: 'event' },
  leaveGroup: { groupId: 'group' },
  readmitMember: member,
  redeemBoost: { eventId: 'event', transactionId: 'transaction' },
  removeMember: member,
  resolveReport: { caseId: 'case', action: 'remove' },
  saveGroup: {
    groupId: 'group',
    requestId,
    fields: {
      name: 'Friday Divers',
      kind: 'club',
      description: 'Shore dives',
      homeArea: { ...position, name: 'Dahab' },
    },
  },
  saveSite: { siteId: 'site', requestId, fields: siteFields },
  searchSpecies: { searchText: 'octopus' },
  sendMessage: { groupId: 'group', requestId, text: 'Hello' },
  setMemberRoles: { ...member, roles: ['guide'] },
  transferGroup: member,
  undoResolution: { caseId: 'case' },
  updateEvent: { eventId: 'event', scope: 'occurrence', details: eventDetails },
};

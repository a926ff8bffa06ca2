import { selectMatchingGroups } from './groupFilters';

const NO_FILTERS = { searchText: '', kind: null, area: null };

function createGroup(name, homeArea, kind = 'club') {
  return { name, homeArea, kind, memberCount: 1 };
}

describe('selectMatchingGroups', () => {
  it('sorts the groups within the radius by distance', () => {
    const [near, far, outside] = [0.1, 0.8, 1].map((lat) => createGroup('Club', { lat, lng: 0 }));
    const area = { center: { lat: 0, lng: 0 }, radiusKm: 100 };

    expect(selectMatchingGroups([outside, far, near], { ...NO_FILTERS, area })).toEqual([near, far]);
  });

  it('matches a group with no home area only when there is no area', () => {
    const groups = [createGroup('Club', null)];
    const area = { center: { lat: 0, lng: 0 }, radiusKm: 100 };

    expect(selectMatchingGroups(groups, NO_FILTERS)).toEqual(groups);
    expect(selectMatchingGroups(groups, { ...NO_FILTERS, area })).toEqual([]);
  });

  it('requires both the kind and every word of searchText', () => {
    const match = createGroup('Malta Wreck Week', null, 'expedition');
    const groups = [
      createGroup('Malta Wreck Club', null),
      createGroup('Wreck Week', null, 'expedition'),
      match,
    ];

    expect(selectMatchingGroups(groups, { searchText: 'wreck mal', kind: 'expedition', area: null })).toEqual(
      [match],
    );
  });
});

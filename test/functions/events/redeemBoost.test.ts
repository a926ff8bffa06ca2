import type { BoostPurchase } from '@reefcall/core/events/contracts';
import type { DiveEvent } from '@reefcall/core/events/event';
import { DAY_MS } from '@reefcall/core/time/durations';
import { redeemBoost } from '@reefcall/functions/events/redeemBoost';
import { updateEvent } from '@reefcall/functions/events/updateEvent';

import { createFakeTransactionId } from '../../../dev/fakes/fakeTransactionId';
import { readCollection, seedDocument, seedUser, type TestUser } from '../../support/seedDocuments';
import { buildDetails, createOccurrences, createServicesAt, NOW, readEvents } from './eventFixtures';

const services = createServicesAt(NOW);
let organiser: TestUser;
let event: DiveEvent;
let purchase: BoostPurchase;

function createPurchase(eventId: string) {
  return { eventId, transactionId: createFakeTransactionId(eventId) };
}

beforeEach(async () => {
  organiser = await seedUser();
  [event] = await createOccurrences(organiser);
  purchase = createPurchase(event.id);
});

async function readBoostState() {
  const [[{ boostedUntil }], boosts] = await Promise.all([readEvents(), readCollection('boosts')]);
  return { boostedUntil, boostEnds: boosts.map((boost) => boost.endsAt).sort() };
}

async function expectRefusal(result: Promise<void>, code: string) {
  await expect(result).rejects.toMatchObject({ code });
  expect(await readBoostState()).toEqual({ boostedUntil: null, boostEnds: [] });
}

describe('redeemBoost', () => {
  it('boosts the event for 7 days', async () => {
    await redeemBoost(services, organiser, purchase);

    expect(await readBoostState()).toEqual({ boostedUntil: NOW + 7 * DAY_MS, boostEnds: [NOW + 7 * DAY_MS] });
  });

  it('boosts only until endAt when the event ends sooner', async () => {
    await redeemBoost(createServicesAt(event.endAt - DAY_MS), organiser, purchase);

    expect(await readBoostState()).toEqual({ boostedUntil: event.endAt, boostEnds: [event.endAt] });
  });

  it('rejects a made-up transactionId', async () => {
    const result = redeemBoost(services, organiser, { ...purchase, transactionId: `fake.${event.id}.1` });

    await expectRefusal(result, 'purchase_invalid');
  });

  it('rejects a transaction that paid for another event', async () => {
    const result = redeemBoost(services, organiser, {
      ...createPurchase('another-event'),
      eventId: event.id,
    });

    await expectRefusal(result, 'purchase_invalid');
  });

  it('rejects a user who is not the organiser', async () => {
    await expectRefusal(redeemBoost(services, await seedUser(), purchase), 'permission_denied');
  });

  it('rejects everything when there is no PurchaseVerifier', async () => {
    await expectRefusal(
      redeemBoost({ ...services, purchaseVerifier: null }, organiser, purchase),
      'boost_unavailable',
    );
  });

  it('rejects a cancelled event', async () => {
    await seedDocument('events', { ...event, status: 'cancelled' });

    await expectRefusal(redeemBoost(services, organiser, purchase), 'event_cancelled');
  });

  it('rejects a reused transactionId after its Boost has lapsed', async () => {
    await redeemBoost(services, organiser, purchase);

    const result = redeemBoost(createServicesAt(NOW + 8 * DAY_MS), organiser, purchase);

    await expect(result).rejects.toMatchObject({ code: 'purchase_already_redeemed' });
  });

  it('rejects a second Boost while the first is active', async () => {
    await redeemBoost(services, organiser, purchase);

    const result = redeemBoost(services, organiser, createPurchase(event.id));

    await expect(result).rejects.toMatchObject({ code: 'boost_already_active' });
  });

  it('accepts a new purchase when the first Boost lapses', async () => {
    await redeemBoost(services, organiser, purchase);

    await redeemBoost(createServicesAt(NOW + 7 * DAY_MS), organiser, createPurchase(event.id));

    expect(await readBoostState()).toMatchObject({ boostedUntil: NOW + 14 * DAY_MS });
  });
});

describe('a Boost bought on 21 March for an event that is then rescheduled', () => {
  it.each([
    ['2027-03-22', '2027-03-22T21:00Z'],
    ['2027-04-20', '2027-03-28T12:00Z'],
  ])('for %s ends at %s', async (date, expectedEnd) => {
    const servicesOnPurchase = createServicesAt(Date.parse('2027-03-21T12:00Z'));
    await redeemBoost(servicesOnPurchase, organiser, purchase);
    const details = buildDetails({ schedule: { start: `${date}T19:00`, end: `${date}T21:00` } });

    await updateEvent(servicesOnPurchase, organiser, { eventId: event.id, scope: 'occurrence', details });

    expect(await readBoostState()).toEqual({
      boostedUntil: Date.parse(expectedEnd),
      boostEnds: [Date.parse(expectedEnd)],
    });
  });
});

import { getDiveDate } from '@reefcall/core/time/calendarDate';
import { DAY_MS } from '@reefcall/core/time/durations';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildReview } from '../support/buildDocuments';
import { confirmDialog } from '../support/confirmDialog';
import { pickDateTime } from '../support/pickDateTime';
import { pressButton } from '../support/pressButton';
import { renderApp } from '../support/renderApp';
import {
  readCollection,
  seedBlock,
  seedDocuments,
  seedReview,
  seedSite,
  seedUser,
} from '../support/seedDocuments';

const REVIEW_TEXT = 'Two turtles on the wall and hardly any current.';

let site;
let user;

beforeEach(async () => {
  [site, user] = await Promise.all([seedSite(), seedUser()]);
});

function openSite() {
  return renderApp({ url: `reefcall://site/${site.id}`, user });
}

async function fillInReview() {
  await pressButton('Review');
  fireEvent.press(await screen.findByLabelText('5 stars'));
  fireEvent.press(screen.getByLabelText('2, Easy'));
  fireEvent.changeText(screen.getByLabelText('Your review'), REVIEW_TEXT);
}

async function openMyReviews() {
  await renderApp({ url: 'reefcall://profile', user });
  fireEvent.press(await screen.findByText('My reviews'));
}

describe('review form', () => {
  it('saves every field', async () => {
    const diveDate = getDiveDate(Date.now() - 3 * DAY_MS, 'UTC');
    await openSite();
    await fillInReview();
    fireEvent.changeText(screen.getByLabelText('Visibility seen'), '18,5');
    await pickDateTime(/^Dive date/, diveDate);

    await pressButton('Post review');

    await screen.findByText('Review posted');
    expect(await readCollection('reviews')).toMatchObject([
      {
        siteId: site.id,
        userId: user.id,
        rating: 5,
        difficulty: 2,
        visibilityM: 18.5,
        text: REVIEW_TEXT,
        diveDate,
      },
    ]);
  });

  it("updates the site's reviews, rating and visibility", async () => {
    await openSite();
    await fillInReview();
    fireEvent.changeText(screen.getByLabelText('Visibility seen'), '20');

    await pressButton('Post review');

    expect(await screen.findByLabelText('Visibility: 20 m, 1 dive, last 30 days')).toBeOnTheScreen();
    expect(await screen.findByLabelText('5 stars: 1 review')).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByText(REVIEW_TEXT)).toBeOnTheScreen());
  });

  it('replaces the first review with the second', async () => {
    await seedReview({ siteId: site.id, userId: user.id, rating: 2 });
    await openSite();
    await fillInReview();

    await pressButton('Save changes');

    expect(await screen.findByLabelText('Rated 5.0 out of 5')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await readCollection('reviews')).toMatchObject([{ rating: 5, text: REVIEW_TEXT }]),
    );
  });

  it('shows an error under each missing field', async () => {
    await openSite();
    await pressButton('Review');

    await pressButton('Post review');

    expect(await screen.findByText('Choose from 1 to 5 stars')).toBeOnTheScreen();
    expect(screen.getByText('Choose how hard the dive was')).toBeOnTheScreen();
    expect(screen.getByText('Enter at least 20 characters')).toBeOnTheScreen();
  });

  it('keeps the text and disables posting when the phone goes offline', async () => {
    const app = await openSite();
    await fillInReview();

    await app.goOffline();

    expect(screen.getByLabelText('Your review')).toHaveDisplayValue(REVIEW_TEXT);
    await waitFor(() => expect(screen.getByLabelText('Post review')).toBeDisabled());
  });

  it("is not offered to the site's creator", async () => {
    site = await seedSite({ createdBy: user.id });

    await openSite();

    await screen.findByText('No reviews yet');
    expect(screen.queryByLabelText(/^(Review|Write one)$/)).toBeNull();
  });
});

describe('site reviews', () => {
  it('loads the next page at the end of the list', async () => {
    const reviews = range(21).map((index) =>
      buildReview({ siteId: 'busy', diveDate: Date.now() - index * DAY_MS }),
    );
    await seedDocuments('reviews', reviews);
    site = await seedSite({ id: 'busy', ratingAvg: 4, ratingCount: reviews.length });
    await openSite();
    await pressButton('See all reviews');
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
    await waitFor(() => expect(getList().props.data).toContainEqual(reviews[0]));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toEqual(reviews));
  });

  it("omits hidden reviews and a blocked diver's", async () => {
    await seedReview({ siteId: site.id, text: REVIEW_TEXT });
    await seedReview({ siteId: site.id, hidden: true });
    await seedReview({ siteId: site.id, userId: 'blocked' });
    await seedBlock(user.id, 'blocked');

    await openSite();

    await screen.findByText(REVIEW_TEXT);
    expect(screen.getAllByTestId(/^review-/)).toHaveLength(1);
  });

  it("reports another diver's review", async () => {
    const review = await seedReview({ siteId: site.id });
    await openSite();
    await pressButton('Review options');
    await pressButton('Report review');
    fireEvent.press(await screen.findByText('Spam'));

    await pressButton('Send report');

    await screen.findByLabelText('Done');
    expect(await readCollection('reports')).toMatchObject([{ targetType: 'review', targetId: review.id }]);
  });
});

describe('My reviews', () => {
  it('deletes a review after confirmation', async () => {
    await seedReview({ siteId: site.id, userId: user.id });
    await openMyReviews();
    await pressButton('Review options');
    await pressButton('Delete review');

    await confirmDialog('Delete');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
    await waitFor(async () => expect(await readCollection('reviews')).toEqual([]));
  });

  it('edits a review whose site was deleted', async () => {
    await seedReview({ siteId: 'deleted', userId: user.id });
    await openMyReviews();
    await pressButton('Review options');
    await pressButton('Edit review');
    fireEvent.changeText(await screen.findByLabelText('Your review'), REVIEW_TEXT);

    await pressButton('Save changes');

    expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  });

  it('shows a hidden review as removed and read-only', async () => {
    await seedReview({ siteId: site.id, userId: user.id, hidden: true });

    await openMyReviews();

    expect(await screen.findByText('Removed by a moderator')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Review options')).toBeNull();
  });
});

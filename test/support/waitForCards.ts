import { screen, waitFor } from '@testing-library/react-native';

/** Waits until the cards of `kind` on screen are exactly those of `documents`, in order. */
export function waitForCards(kind: 'event' | 'group', documents: { id: string }[]) {
  const expectedTestIds = documents.map(({ id }) => `${kind}-card-${id}`);
  return waitFor(() => {
    const cards = screen.queryAllByTestId(new RegExp(`^${kind}-card-`));
    expect(cards.map((card) => card.props.testID)).toEqual(expectedTestIds);
  });
}

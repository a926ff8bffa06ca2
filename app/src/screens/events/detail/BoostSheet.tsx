import { BOOST_DAY_COUNT, getBoostEnd } from '@reefcall/core/events/boost';
import type { DiveEvent } from '@reefcall/core/events/event';
import { isBoosted } from '@reefcall/core/events/eventState';
import type { ReactElement } from 'react';

import { Button } from '../../../components/ui/Button';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Sheet } from '../../../components/ui/Sheet';
import { ERROR_MESSAGES, getErrorMessage } from '../../../format/errorMessages';
import { BOOST_SUCCESS_MESSAGE, useBoostPurchase } from '../../../hooks/useBoosts';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWriteGate } from '../../../hooks/useWriteGate';
import { useServices } from '../../../services/appServices';
import type { PurchaseResult } from '../../../services/purchases/purchases';
import { usePendingBoostsStore } from '../../../stores/pendingBoostsStore';

interface BoostSheetProps {
  event: DiveEvent;
  now: number;
  visible: boolean;
  onDismiss: () => void;
}

export function BoostSheet({ event, now, visible, onDismiss }: BoostSheetProps): ReactElement {
  const { purchases } = useServices();
  const { formatDate, formatTime } = useFormatters();
  const { showSuccess } = useFeedback();
  const { runGatedAction } = useWriteGate();
  const purchase = useBoostPurchase(event.id);
  const isPaid = usePendingBoostsStore(({ pendingBoosts }) =>
    pendingBoosts.some(({ eventId }) => eventId === event.id),
  );
  const activeBoostEnd = isBoosted(event, now) ? event.boostedUntil : null;
  const boostEnd = activeBoostEnd ?? getBoostEnd(event, now);

  function handlePurchaseResult(status: PurchaseResult['status']): void {
    if (status !== 'purchased') return;
    onDismiss();
    showSuccess(BOOST_SUCCESS_MESSAGE);
  }

  function buyBoost(): void {
    runGatedAction({
      reason: 'Boost this event',
      onAllowed: (userId) => purchase.mutate(userId, { onSuccess: handlePurchaseResult }),
    });
  }

  function renderAction(): ReactElement {
    if (activeBoostEnd !== null && !purchase.isPending) {
      return <Notice variant="success" message={ERROR_MESSAGES.boost_already_active} />;
    }
    if (purchases === null) return <Notice message={ERROR_MESSAGES.boost_unavailable} />;
    const isInterrupted = isPaid && !purchase.isPending;
    return (
      <>
        {purchase.isError && <Notice variant="error" message={getErrorMessage(purchase.error)} />}
        {purchase.data === 'cancelled' && <Notice message="Purchase cancelled. You haven’t been charged." />}
        {purchase.data === 'refused' && (
          <Notice variant="error" message="The store refused the payment. You haven’t been charged." />
        )}
        {isInterrupted && (
          <Notice message="You’ve paid for this Boost and won’t be charged again. Finish it now, or it will be applied when you next open Reefcall." />
        )}
        <Button
          icon="lightning-bolt"
          label={isInterrupted ? 'Finish Boost' : 'Buy Boost'}
          loading={purchase.isPending}
          onPress={buyBoost}
        />
      </>
    );
  }

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="Boost this event">
      <RowGroup variant="plain">
        <ListRow
          leading={<IconTile icon="compass-outline" accent="warning" />}
          title="A spot on Discover"
          subtitle="Shown to divers all over the world."
        />
        <ListRow
          leading={<IconTile icon="lightning-bolt" accent="warning" />}
          title="The Boosted label"
          subtitle={
            event.seriesId === null
              ? 'Wherever the event appears.'
              : 'Wherever this date of the series appears.'
          }
        />
        <ListRow
          leading={<IconTile icon="clock-outline" accent="warning" />}
          title={`Until ${formatDate(boostEnd, 'short', event.timeZone)}, ${formatTime(boostEnd, event.timeZone)}`}
          subtitle={
            boostEnd === event.endAt
              ? 'That is when the event ends.'
              : `${BOOST_DAY_COUNT} days from purchase. It doesn’t renew.`
          }
        />
      </RowGroup>
      {renderAction()}
    </Sheet>
  );
}

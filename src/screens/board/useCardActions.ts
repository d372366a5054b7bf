import { useState } from 'react';

import { api, type CardRead } from '../../api/generated';
import { describeError, getErrorCode } from '../../api/HostError';
import { type Confirmation, useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../platform/ServicesContext';
import { useAppDispatch } from '../../store/hooks';

type ActionName = 'approve' | 'reject' | 'redispatch' | 'cancel' | 'delete';

const CONFIRMATIONS: Partial<Record<ActionName, Confirmation>> = {
  reject: {
    title: 'Reject this proposal?',
    message: 'It leaves the board and stays under “Rejected and cancelled”.',
    confirmLabel: 'Reject',
    cancelLabel: 'Keep it',
  },
  cancel: {
    title: 'Cancel this card?',
    message: 'Its agent stops. Files that it has already changed stay as they are.',
    confirmLabel: 'Cancel card',
    cancelLabel: 'Keep it',
  },
  delete: {
    title: 'Delete this card?',
    message: 'The card and its history are removed for good.',
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
  },
};

/** Returns `runAction`, which resolves to whether the host accepted the action. */
export function useCardActions(card: CardRead) {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast, askConfirmation } = useOverlays();
  // The id is part of the state because a recycled list cell shows another card.
  const [pending, setPending] = useState<{ cardId: string; action: ActionName }>();
  const { id: cardId, updatedAt } = card;

  function sendAction(action: ActionName, note?: string): Promise<unknown> {
    const { endpoints } = api;
    const options = { track: false };
    if (action === 'delete') {
      return dispatch(endpoints.deleteCard.initiate({ cardId, updatedAt }, options)).unwrap();
    }
    if (action === 'redispatch') {
      const request = { cardId, redispatchRequest: { updatedAt, note } };
      return dispatch(endpoints.redispatchCard.initiate(request, options)).unwrap();
    }
    const request = { cardId, cardActionRequest: { updatedAt } };
    return dispatch(endpoints[`${action}Card`].initiate(request, options)).unwrap();
  }

  async function runAction(action: ActionName, note?: string): Promise<boolean> {
    const confirmation = CONFIRMATIONS[action];
    if (confirmation && !(await askConfirmation(confirmation))) {
      return false;
    }
    setPending({ cardId, action });
    try {
      await sendAction(action, note);
      if (!confirmation) {
        haptics.playSuccess();
      }
      return true;
    } catch (error) {
      showToast(describeError(error));
      if (getErrorCode(error) !== 'unreachable') {
        dispatch(
          api.endpoints.getCard.initiate({ cardId }, { subscribe: false, forceRefetch: true }),
        );
      }
      return false;
    } finally {
      setPending(undefined);
    }
  }

  return { runAction, pendingAction: pending?.cardId === cardId ? pending.action : undefined };
}

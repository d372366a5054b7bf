import {
  api,
  type FollowUpList,
  type FollowUpRead,
  useListFollowUpsQuery,
} from '../../api/generated';
import { useServerFrame } from '../../hooks/useServerFrame';
import { useAppDispatch } from '../../store/hooks';

const EMPTY_LIST: FollowUpList = { followUps: [], unavailableReason: null };

/** A card's follow-ups, kept current by the host's events. */
export function useFollowUps(cardId: string): FollowUpList {
  const dispatch = useAppDispatch();
  const { data = EMPTY_LIST } = useListFollowUpsQuery({ cardId });

  function storeFollowUp(followUp: FollowUpRead) {
    dispatch(
      api.util.updateQueryData('listFollowUps', { cardId }, ({ followUps }) => {
        const index = followUps.findIndex(({ id }) => id === followUp.id);
        followUps[index === -1 ? followUps.length : index] = followUp;
      }),
    );
  }

  useServerFrame('follow_up.updated', async ({ followUp }) => {
    if (followUp.cardId === cardId) {
      // A response that is still on its way is older than this event and would overwrite it.
      await dispatch(api.util.getRunningQueryThunk('listFollowUps', { cardId }));
      storeFollowUp(followUp);
    }
  });
  return data;
}

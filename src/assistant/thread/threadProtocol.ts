import type { AnswerSource, AssistantMessage, MessageStatus } from '../../api/generated';

/** A message of the host, or a question that has not reached it. */
export type ThreadItem = Pick<
  AssistantMessage,
  'id' | 'role' | 'text' | 'quotes' | 'agentName' | 'sources' | 'failureReason'
> & {
  status: MessageStatus | 'sending';
  attachments: { thumbnailUri: string | null }[];
};

/** Only changed items cross the bridge, since a streaming answer updates many times a second. */
export type ThreadUpdate = { itemIds: string[]; changedItems: ThreadItem[]; hasOlder: boolean };

export type ItemAction = 'makeCard' | 'copy' | 'retryAnswer' | 'retryQuestion' | 'editQuestion';

export type ThreadEvent =
  | { type: ItemAction; itemId: string }
  | { type: 'openSource'; source: AnswerSource }
  | { type: 'openLink'; href: string }
  | { type: 'loadOlder' }
  | { type: 'tapBackground' };

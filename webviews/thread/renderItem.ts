import type { AnswerSource, CodeQuote } from '../../src/api/generated';
import { formatQuoteLocation } from '../../src/assistant/formatQuoteLocation';
import type {
  ItemAction,
  ThreadEvent,
  ThreadItem,
} from '../../src/assistant/thread/threadProtocol';
import { highlightCode } from '../markdown/highlightCode';
import { renderMarkdown } from '../markdown/renderMarkdown';
import { createElement } from '../dom';
import { createButton } from './createButton';
import { createIcon, type IconName } from './icons';

type Send = (event: ThreadEvent) => void;

const ACTION_BUTTONS: Record<ItemAction, { label: string; className: string; icon?: IconName }> = {
  makeCard: { label: 'Make card', className: 'pill', icon: 'add' },
  copy: { label: 'Copy answer', className: 'icon-only', icon: 'copy' },
  retryAnswer: { label: 'Retry', className: 'pill', icon: 'retry' },
  retryQuestion: { label: 'Retry', className: 'pill', icon: 'retry' },
  editQuestion: { label: 'Edit', className: 'pill' },
};

export function renderItem(item: ThreadItem, send: Send): HTMLElement {
  const article = item.role === 'user' ? renderQuestion(item, send) : renderAnswer(item, send);
  article.setAttribute('aria-label', item.role === 'user' ? 'Question' : 'Answer');
  return article;
}

function renderQuestion(item: ThreadItem, send: Send): HTMLElement {
  const bubble = item.text !== '' && createElement('p', 'bubble', item.text);
  if (bubble) {
    bubble.dir = 'auto';
  }
  return createElement(
    'article',
    `question ${item.status}`,
    item.attachments.length > 0 &&
      createElement('div', 'photos', ...item.attachments.map(renderPhoto)),
    ...item.quotes.map(renderQuote),
    bubble,
    item.status === 'failed' && renderFailure('Not sent', item.failureReason),
    item.status === 'failed' && renderActions(['editQuestion', 'retryQuestion'], item, send),
  );
}

function renderAnswer(item: ThreadItem, send: Send): HTMLElement {
  const isFromRecords = item.status === 'sent' && item.agentName === null;
  const sourceButtons = item.sources.map(source => renderSource(source, send));
  const article = createElement(
    'article',
    'answer',
    isFromRecords && createElement('p', 'note', 'From the records alone'),
    item.text !== '' && renderMarkdown(item.text),
    item.status === 'answering' && renderProgress(item),
    item.status === 'stopped' && createElement('p', 'note', 'Stopped'),
    item.status === 'failed' && renderFailure('The steward couldn’t answer', item.failureReason),
    sourceButtons.length > 0 && createElement('nav', 'sources', ...sourceButtons),
    item.status !== 'answering' && renderActions(listAnswerActions(item), item, send),
  );
  // Keeps a screen reader from repeating the answer with every streamed word.
  article.setAttribute('aria-busy', String(item.status === 'answering'));
  return article;
}

function listAnswerActions({ status, text }: ThreadItem): ItemAction[] {
  const textActions: ItemAction[] = text === '' ? [] : ['makeCard', 'copy'];
  return status === 'sent' ? textActions : ['retryAnswer', ...textActions];
}

function renderActions(actions: ItemAction[], item: ThreadItem, send: Send): HTMLElement {
  const buttons = actions.map(type =>
    createButton({ ...ACTION_BUTTONS[type], onPress: () => send({ type, itemId: item.id }) }),
  );
  return createElement('div', 'actions', ...buttons);
}

function renderSource(source: AnswerSource, send: Send): HTMLElement {
  return createButton({
    className: 'source',
    label: source.label,
    icon: source.kind === 'card' ? (source.cardState ?? 'proposed') : source.kind,
    onPress: () => send({ type: 'openSource', source }),
  });
}

function renderPhoto({ thumbnailUri }: ThreadItem['attachments'][number]): HTMLElement {
  const image = createElement('img', 'photo');
  image.alt = 'Photo';
  if (thumbnailUri !== null) {
    image.src = thumbnailUri;
  }
  return image;
}

function renderQuote(quote: CodeQuote): HTMLElement {
  const code = createElement('pre', '', quote.text);
  highlightCode(code, quote.path.split('.').pop() ?? '');
  const location = createElement('span', '', formatQuoteLocation(quote));
  const caption = createElement('figcaption', '', createIcon('file'), location);
  return createElement('figure', 'quote', caption, code);
}

function renderProgress({ agentName, text }: ThreadItem): HTMLElement {
  const activity = agentName === null ? 'Reading the records' : `Asking ${agentName}`;
  return createElement('p', 'note progress', text === '' ? `${activity}…` : 'Writing…');
}

function renderFailure(title: string, reason: string | null): HTMLElement {
  const heading = createElement('strong', '', createIcon('blocked'), title);
  return createElement('div', 'failure', heading, reason && createElement('p', '', reason));
}

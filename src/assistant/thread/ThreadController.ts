import type { AssistantMessage, Exchange, MessagePage, QuestionCreate } from '../../api/generated';
import type { HostConnection } from '../../api/HostConnection';
import { describeError, getErrorCode, type HostError } from '../../api/HostError';
import type { Services } from '../../platform/services';
import type { Photo } from '../../platform/preparePhoto';
import type { AppStore } from '../../store/createStore';
import { generateId } from '../../utils/generateId';
import type { AssistantFocus } from '../AssistantContext';
import { formatQuoteLocation } from '../formatQuoteLocation';
import {
  type Draft,
  draftValue,
  EMPTY_DRAFT,
  type OutgoingQuestion,
  outboxValue,
  selectThread,
  sendingIdsValue,
  storeMessages,
} from './threadState';

const UPLOAD_TIMEOUT_MS = 60_000;
const MISSING_PHOTO_ERROR: HostError = {
  code: 'photo_missing',
  message: 'A photo is no longer on this device. Choose Edit and add it again.',
};

/** Everything that the user does to one project's thread. A request outlives the sheet. */
export class ThreadController {
  constructor(
    private readonly projectId: string,
    private readonly store: AppStore,
    private readonly connection: HostConnection,
    private readonly photoStore: Services['photoStore'],
  ) {}

  updateDraft(changes: Partial<Draft>): void {
    draftValue.update(this.store, this.projectId, draft => ({ ...draft, ...changes }));
  }

  /** A quote of the same lines replaces the earlier one. */
  addToDraft({ text, quotes = [], photos = [] }: Partial<Draft>): void {
    const locations = quotes.map(formatQuoteLocation);
    draftValue.update(this.store, this.projectId, draft => ({
      text: [draft.text, text].filter(Boolean).join('\n'),
      quotes: [
        ...draft.quotes.filter(quote => !locations.includes(formatQuoteLocation(quote))),
        ...quotes,
      ],
      photos: [...draft.photos, ...photos],
    }));
  }

  sendDraft({ cardId, path, commitHash }: AssistantFocus): void {
    const draft = draftValue.select(this.store.getState(), this.projectId);
    const focus = { cardId, path, commitHash };
    const question = { ...draft, text: draft.text.trim(), id: generateId(), focus };
    outboxValue.update(this.store, this.projectId, outbox => [...outbox, question]);
    this.updateDraft(EMPTY_DRAFT);
    this.deliverQuestion(question.id);
  }

  /** Every attempt has the same id, so the host asks once however many of them reach it. */
  async deliverQuestion(questionId: string): Promise<void> {
    const { store, projectId } = this;
    const question = this.findOutgoingQuestion(questionId);
    if (question === undefined) {
      return;
    }
    sendingIdsValue.update(store, projectId, ids => [...ids, questionId]);
    try {
      const exchange = await this.postQuestion(question);
      storeMessages(store, projectId, [exchange.question, exchange.answer]);
      question.photos.forEach(photo => this.photoStore.deletePhoto(photo.id));
    } catch (error) {
      const failureReason =
        getErrorCode(error) === 'unreachable' ? 'Can’t reach your computer.' : describeError(error);
      outboxValue.update(store, projectId, outbox =>
        outbox.map(item => (item.id === questionId ? { ...item, failureReason } : item)),
      );
    } finally {
      sendingIdsValue.update(store, projectId, ids => ids.filter(id => id !== questionId));
    }
  }

  /** Moves a failed question back into the composer. */
  editQuestion(questionId: string): void {
    this.addToDraft(this.findOutgoingQuestion(questionId) ?? EMPTY_DRAFT);
    outboxValue.update(this.store, this.projectId, outbox =>
      outbox.filter(({ id }) => id !== questionId),
    );
  }

  stopAnswer(answerId: string): Promise<void> {
    return this.postAnswerAction(answerId, 'stop');
  }

  retryAnswer(answerId: string): Promise<void> {
    const revision = this.getMessages().find(({ id }) => id === answerId)?.revision;
    return this.postAnswerAction(answerId, 'retry', { revision });
  }

  async loadOlderMessages(): Promise<void> {
    const params = { projectId: this.projectId, before: this.getMessages()[0]?.sequenceNumber };
    const page = await this.connection.request<MessagePage>({ url: '/assistant/messages', params });
    storeMessages(this.store, this.projectId, page.messages, page.hasOlder);
  }

  private async postQuestion({ id, text, quotes, photos, focus }: OutgoingQuestion) {
    // One photo a request keeps each body under the host's limit.
    for (const photo of photos) {
      await this.uploadPhoto(photo);
    }
    const attachmentIds = photos.map(photo => photo.id);
    return this.connection.request<Exchange>({
      url: '/assistant/messages',
      method: 'POST',
      params: { projectId: this.projectId },
      body: { id, text, quotes, attachmentIds, focus } satisfies QuestionCreate,
    });
  }

  private async uploadPhoto({ id, thumbnailUri }: Photo): Promise<void> {
    const part = await this.photoStore.getUploadPart(id);
    if (part === undefined) {
      throw MISSING_PHOTO_ERROR;
    }
    const body = new FormData();
    body.append('photo', part);
    body.append('thumbnailUri', thumbnailUri);
    await this.connection.request({
      url: `/assistant/attachments/${id}`,
      method: 'PUT',
      params: { projectId: this.projectId },
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  private async postAnswerAction(answerId: string, action: string, body?: object): Promise<void> {
    const url = `/assistant/answers/${answerId}/${action}`;
    const answer = await this.connection.request<AssistantMessage>({ url, method: 'POST', body });
    storeMessages(this.store, this.projectId, [answer]);
  }

  private getMessages(): AssistantMessage[] {
    return selectThread(this.store.getState(), this.projectId)?.messages ?? [];
  }

  private findOutgoingQuestion(questionId: string): OutgoingQuestion | undefined {
    const outbox = outboxValue.select(this.store.getState(), this.projectId);
    return outbox.find(({ id }) => id === questionId);
  }
}

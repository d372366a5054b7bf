import { StackActions } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { AnswerSource } from '../../api/generated';
import { describeError } from '../../api/HostError';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useExternalLink } from '../../hooks/useExternalLink';
import { useIsWide } from '../../hooks/useLayout';
import { navigationRef } from '../../navigation/routes';
import { useServices } from '../../platform/ServicesContext';
import { useAssistantControls } from '../AssistantContext';
import { createProposalPrefill } from '../createProposalPrefill';
import type { ThreadEvent, ThreadItem } from './threadProtocol';
import { useThreadController } from './useThreadController';

function openSource(projectId: string, { kind, reference, lineNumber }: AnswerSource): void {
  if (kind === 'card') {
    navigationRef.navigate('CardDetail', { projectId, cardId: reference });
  } else if (kind === 'commit') {
    navigationRef.navigate('CommitDetail', { projectId, hash: reference });
  } else {
    const line = lineNumber ?? undefined;
    navigationRef.navigate('FileViewer', { projectId, path: reference, line });
  }
}

/** Returns the handler for what the user taps in the thread's page. */
export function useThreadEvents(projectId: string, items: ThreadItem[]) {
  const controller = useThreadController(projectId);
  const { closeAssistant } = useAssistantControls();
  const { showToast } = useOverlays();
  const openExternalLink = useExternalLink();
  const { clipboard } = useServices();
  const isWide = useIsWide();
  const getText = (itemId: string) => items.find(({ id }) => id === itemId)?.text ?? '';
  const showError = (error: unknown) => showToast(describeError(error));

  return function handleEvent(event: ThreadEvent): void {
    switch (event.type) {
      case 'makeCard': {
        const prefill = createProposalPrefill(getText(event.itemId));
        closeAssistant();
        navigationRef.dispatch(StackActions.push('NewProposal', { projectId, prefill }));
        break;
      }
      case 'copy':
        clipboard.writeText(getText(event.itemId));
        showToast('Copied');
        break;
      case 'retryAnswer':
        controller.retryAnswer(event.itemId).catch(showError);
        break;
      case 'retryQuestion':
        controller.deliverQuestion(event.itemId);
        break;
      case 'editQuestion':
        controller.editQuestion(event.itemId);
        break;
      case 'loadOlder':
        controller.loadOlderMessages().catch(showError);
        break;
      case 'openSource':
        if (!isWide) {
          closeAssistant();
        }
        openSource(projectId, event.source);
        break;
      case 'openLink':
        if (/^https?:/i.test(event.href)) {
          openExternalLink(event.href);
        }
        break;
      case 'tapBackground':
        Keyboard.dismiss();
        break;
    }
  };
}

import { useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useCreateCardMutation } from '../../api/generated';
import { describeError } from '../../api/HostError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { selectProject } from '../../store/boardSelectors';
import { useAppSelector, useIsOnline } from '../../store/hooks';
import { AgentPicker } from './AgentPicker';
import { MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH, validateProposal } from './proposalRules';
import { useProposalDraft } from './useProposalDraft';

export function NewProposalScreen({ route, navigation }: ScreenProps<'NewProposal'>) {
  const { projectId, prefill } = route.params;
  const projectName = useAppSelector(state => selectProject(state, projectId)?.name);
  const isOnline = useIsOnline();
  const { draft, updateDraft, discardDraft } = useProposalDraft(projectId, prefill);
  const [createCard, { isLoading, error }] = useCreateCardMutation();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const descriptionRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const errors = validateProposal(draft.title, draft.description);

  async function submitProposal() {
    setHasSubmitted(true);
    // The title's error and a failed save both appear at the top of the form.
    if (!errors.description) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
    if (errors.title || errors.description) {
      return;
    }
    const createdBy = prefill ? 'assistant' : 'user';
    const { data: card } = await createCard({
      projectId,
      cardCreate: { ...draft, title: draft.title.trim(), createdBy },
    });
    if (card) {
      discardDraft();
      navigation.popTo('Project', { projectId, focusedCardId: card.id });
    }
  }

  const footer = (
    <FormFooter>
      <Button
        label="Add to board"
        size="large"
        isBusy={isLoading}
        isDisabled={!isOnline}
        onPress={submitProposal}
        style={styles.submit}
      />
    </FormFooter>
  );
  return (
    <Screen title="New proposal" subtitle={projectName} footer={footer}>
      <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
        {error && (
          <Callout
            color="danger"
            icon="alert-circle-outline"
            title="The card wasn’t saved"
            message={describeError(error)}
          />
        )}
        <TextField
          label="Title"
          placeholder="What should the agent do?"
          value={draft.title}
          error={hasSubmitted ? errors.title : undefined}
          characterLimit={MAX_TITLE_LENGTH}
          onChangeText={title => updateDraft({ title })}
          autoFocus={draft.title === ''}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => descriptionRef.current?.focus()}
        />
        <TextField
          ref={descriptionRef}
          label="Description"
          placeholder="Context, limits, and how to tell that it’s done"
          value={draft.description}
          error={errors.description}
          characterLimit={MAX_DESCRIPTION_LENGTH}
          onChangeText={description => updateDraft({ description })}
          multiline
        />
        <AgentPicker
          projectId={projectId}
          agentName={draft.agentName}
          onChange={agentName => updateDraft({ agentName })}
        />
        <AppText variant="metadata" color="mutedText" style={styles.footnote}>
          Nothing runs until you approve the card.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, paddingTop: 16 },
  submit: { flex: 1 },
  footnote: { paddingHorizontal: 4 },
});

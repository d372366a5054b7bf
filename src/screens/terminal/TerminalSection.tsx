import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { TerminalTab } from '../../api/generated';
import { AssistantButton } from '../../assistant/AssistantButton';
import { CircleButton } from '../../components/CircleButton';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useBackButton } from '../../hooks/useBackButton';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../store/hooks';
import { SectionFooter } from '../projects/SectionFooter';
import type { SectionProps } from '../projects/sections';
import { PaneFooter } from './PaneFooter';
import { TerminalPane } from './TerminalPane';
import { TerminalTabs } from './TerminalTabs';
import { useFontSize } from './useFontSize';
import { useTerminalTabs } from './useTerminalTabs';

const SHORT_WINDOW_HEIGHT = 500;

export function TerminalSection({ project, params }: SectionProps) {
  const navigation = useNavigation<ScreenProps<'Project'>['navigation']>();
  const { showMenu } = useOverlays();
  const isOnline = useIsOnline();
  const { fontSize, fontSizeItems } = useFontSize();
  const { openTabs, error, refetch, closeTab, reopenMainTab } = useTerminalTabs(project.id);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  // The output gets the footer's rows, and the cat button moves to the header.
  const isCompact = isShortWindow || isKeyboardVisible;
  // Selecting by agent keeps the tab selected when the agent gets a new pane.
  const selectedTab = openTabs?.find(tab => tab.agentId === (params.agentId ?? null));
  const selectAgent = (agentId: string | null) =>
    navigation.setParams({ agentId: agentId ?? undefined });

  function leaveTerminal() {
    if (navigation.getState().routes.at(-2)?.name === 'CardDetail') {
      navigation.goBack();
    } else {
      navigation.setParams({ section: 'board', agentId: undefined });
    }
  }
  useBackButton(leaveTerminal, useIsFocused());

  async function handleClose(tab: TerminalTab) {
    if ((await closeTab(tab)) && tab.id === selectedTab?.id) {
      selectAgent(openTabs?.find(other => other.id !== tab.id)?.agentId ?? null);
    }
  }

  function handleReopenMain() {
    reopenMainTab();
    selectAgent(null);
  }

  function renderPlaceholder() {
    if (openTabs === undefined) {
      return error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton itemCount={1} lineWidths={['55%', '80%', '70%', '35%']} />
      );
    }
    return params.agentId === undefined ? (
      <EmptyState
        icon="terminal-outline"
        title="The main terminal is closed"
        message={`Reopen it for a new shell in ${project.name}.`}
        action={{ label: 'Reopen', onPress: handleReopenMain, isDisabled: !isOnline }}
      />
    ) : (
      <EmptyState
        icon="terminal-outline"
        title={`${params.agentId} has no open terminal`}
        message="It appears here when the agent starts a card."
        action={{ label: 'Main terminal', onPress: () => selectAgent(null) }}
      />
    );
  }

  const hasTabs = Boolean(openTabs?.length) && !(isShortWindow && isKeyboardVisible);
  return (
    <Screen
      title="Terminal"
      subtitle={project.name}
      onBack={leaveTerminal}
      footer={selectedTab ? undefined : <SectionFooter />}
      actions={
        selectedTab && (
          <>
            <CircleButton
              label="Terminal options"
              icon="ellipsis-horizontal"
              onPress={() => showMenu({ title: `Text size: ${fontSize}`, items: fontSizeItems })}
            />
            {isCompact && <AssistantButton />}
          </>
        )
      }
      toolbar={
        hasTabs && (
          <TerminalTabs
            tabs={openTabs ?? []}
            selectedId={selectedTab?.id}
            onSelect={tab => selectAgent(tab.agentId)}
            onClose={handleClose}
            onReopenMain={handleReopenMain}
          />
        )
      }
    >
      {selectedTab ? (
        <TerminalPane
          tabId={selectedTab.id}
          fontSize={fontSize}
          footer={!isCompact && <PaneFooter projectId={project.id} tab={selectedTab} />}
        />
      ) : (
        <ScrollContent>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}

import { type StewardInfo, useGetStewardInfoQuery } from '../api/generated';
import { Group } from '../components/Group';
import { Row } from '../components/Row';
import { SectionLabel } from '../components/SectionLabel';

function describeSteward({ agentName, problem }: StewardInfo) {
  if (agentName !== null) {
    return {
      title: `Answers come from ${agentName}`,
      subtitle: `Your questions, photos, quotes and the project’s records go wherever ${agentName} on your computer sends them. It can read the project, but not change it.`,
    };
  }
  const advice = problem ?? 'Install Claude Code or Codex there for fuller answers.';
  return {
    title: 'Answers come from the records alone',
    subtitle: `Nothing leaves your computer. ${advice}`,
  };
}

export function AssistantSettings() {
  const { data: info, isError } = useGetStewardInfoQuery();
  const placeholder = {
    title: isError ? 'Connect to see who answers' : 'Checking who answers…',
    subtitle: 'Questions go wherever the agent on your computer sends them.',
  };
  return (
    <>
      <SectionLabel label="Steward" />
      <Group>
        <Row icon="chatbubble-ellipses-outline" {...(info ? describeSteward(info) : placeholder)} />
      </Group>
    </>
  );
}

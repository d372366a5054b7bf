import { Screen } from '../../components/Screen';
import type { SectionProps } from '../projects/sections';

export function GitSection({ project, footer }: SectionProps) {
  return (
    <Screen title={project.name} footer={footer}>
      {null}
    </Screen>
  );
}

import { Screen } from '../../components/Screen';
import type { SectionProps } from '../projects/sections';

export function FilesSection({ project, footer }: SectionProps) {
  return (
    <Screen title={project.name} footer={footer}>
      {null}
    </Screen>
  );
}

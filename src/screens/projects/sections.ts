import type { ProjectRead } from '../../api/generated';
import type { RootStackParams } from '../../navigation/routes';

/** What `ProjectScreen` gives to each of its sections. */
export type SectionProps = {
  project: ProjectRead;
  params: RootStackParams['Project'];
};

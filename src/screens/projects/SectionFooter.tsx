import { useNavigation, useRoute } from '@react-navigation/native';

import { ScreenFooter } from '../../components/ScreenFooter';
import type { ScreenProps, SectionName } from '../../navigation/routes';
import { SectionSwitcher } from './SectionSwitcher';

type ProjectScreenProps = ScreenProps<'Project'>;

type SectionFooterProps = {
  /** Lets the section ask the user before it calls `leave`. */
  confirmLeaving?(leave: () => void): void;
};

export function SectionFooter({ confirmLeaving = leave => leave() }: SectionFooterProps) {
  const navigation = useNavigation<ProjectScreenProps['navigation']>();
  const selectedName = useRoute<ProjectScreenProps['route']>().params.section ?? 'board';

  function selectSection(section: SectionName) {
    if (section !== selectedName) {
      confirmLeaving(() =>
        navigation.setParams({ section, focusedCardId: undefined, agentId: undefined }),
      );
    }
  }

  return (
    <ScreenFooter>
      <SectionSwitcher selectedName={selectedName} onSelect={selectSection} />
    </ScreenFooter>
  );
}

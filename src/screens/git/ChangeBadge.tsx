import { View } from 'react-native';

import type { GitChange } from '../../api/generated';
import { Badge } from '../../components/Badge';
import type { ColorName } from '../../theme/palette';

const CHANGE_BADGES: Record<GitChange, { label: string; color: ColorName }> = {
  added: { label: 'A', color: 'success' },
  modified: { label: 'M', color: 'link' },
  deleted: { label: 'D', color: 'danger' },
  renamed: { label: 'R', color: 'proposed' },
  conflicted: { label: '!', color: 'danger' },
};

/** The letter of a change. The row around it carries the accessibility label. */
export function ChangeBadge({ change }: { change: GitChange }) {
  return (
    <View aria-hidden>
      <Badge {...CHANGE_BADGES[change]} />
    </View>
  );
}

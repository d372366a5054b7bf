import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import type { ProjectRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { RADII } from '../../theme/measures';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook, usePalette } from '../../theme/useTheme';
import { formatAge } from '../../utils/time';
import { COLUMN_STATES, getColumnCount, STATE_APPEARANCE } from '../board/cardAppearance';

export const ProjectCard = memo(function ProjectCardView({ project }: { project: ProjectRead }) {
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const age = formatAge(project.lastActivityAt, useCurrentTime());
  const columns = COLUMN_STATES.map(state => ({
    ...STATE_APPEARANCE[state],
    count: getColumnCount(project.counts, state),
  }));
  const filledColumns = columns.filter(({ count }) => count > 0);
  const countLabels = filledColumns.map(({ count, label }) => `${count} ${label}`);
  return (
    <Touchable
      aria-label={[project.name, ...countLabels, age].join(', ')}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
      style={styles.card}
    >
      <View style={styles.row}>
        <AppText variant="title" numberOfLines={1} style={styles.name}>
          {project.name}
        </AppText>
        <AppText variant="metadata" color="mutedText">
          {age}
        </AppText>
      </View>
      <View style={styles.bar}>
        {filledColumns.map(({ label, color, count }) => (
          <View
            key={label}
            style={[styles.segment, { flex: count, backgroundColor: palette[color] }]}
          />
        ))}
        {filledColumns.length === 0 && <View style={[styles.segment, styles.emptySegment]} />}
      </View>
      <View style={[styles.row, styles.counts]}>
        {columns.map(({ label, icon, color, count }) => (
          <View key={label} style={styles.count}>
            <Icon name={icon} size={16} color={count > 0 ? color : 'mutedText'} />
            <AppText variant="label" color={count > 0 ? 'text' : 'mutedText'}>
              {count.toLocaleString('en-US')}
            </AppText>
          </View>
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(palette => ({
  card: { ...createCardSurface(palette, RADII.group), gap: 13, marginBottom: 10, padding: 16 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 16 },
  name: { flex: 1, fontSize: 17 },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 8, height: 4, borderRadius: 2 },
  emptySegment: { flex: 1, backgroundColor: palette.selected },
  counts: { flexWrap: 'wrap' },
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
}));

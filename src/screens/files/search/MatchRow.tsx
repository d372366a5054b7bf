import type { ContentMatch } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { RADII, TOUCH_TARGET } from '../../../theme/measures';
import { applyOpacity } from '../../../theme/palette';
import { createCardSurface } from '../../../theme/surfaces';
import { createStyleHook } from '../../../theme/useTheme';

export function MatchRow({ match, onPress }: { match: ContentMatch; onPress(): void }) {
  const styles = useStyles();
  const text = match.before + match.match + match.after;
  return (
    <Touchable aria-label={`Line ${match.line}: ${text}`} onPress={onPress} style={styles.row}>
      <AppText variant="code" color="mutedText" style={styles.lineNumber}>
        {match.line}
      </AppText>
      <AppText variant="code" numberOfLines={2} style={styles.text}>
        {match.before}
        <AppText variant="code" style={styles.highlight}>
          {match.match}
        </AppText>
        {match.after}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    ...createCardSurface(palette, RADII.button),
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: 8,
    marginBottom: 4,
    paddingRight: 10,
    paddingVertical: 4,
  },
  lineNumber: { minWidth: 30, paddingLeft: 6, textAlign: 'right' },
  text: { flex: 1 },
  highlight: { fontWeight: '700', backgroundColor: applyOpacity(palette.link, 0.2) },
}));

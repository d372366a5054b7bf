import { useServices } from '../platform/ServicesContext';
import { RADII, TOUCH_TARGET } from '../theme/measures';
import { createCardSurface } from '../theme/surfaces';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useOverlays } from './overlays/OverlayContext';
import { Touchable } from './Touchable';

/** A command to run on the computer. A tap copies it. */
export function CommandSnippet({ command }: { command: string }) {
  const styles = useStyles();
  const { clipboard } = useServices();
  const { showToast } = useOverlays();

  function copyCommand() {
    clipboard.writeText(command);
    showToast('Copied');
  }

  return (
    <Touchable aria-label={`Copy ${command}`} onPress={copyCommand} style={styles.snippet}>
      <AppText variant="code" style={styles.command}>
        {command}
      </AppText>
      <Icon name="copy-outline" size={16} color="mutedText" />
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  snippet: {
    ...createCardSurface(palette, RADII.button),
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginTop: 6,
    paddingHorizontal: 14,
  },
  command: { flexGrow: 1, flexShrink: 1, fontSize: 13 },
}));

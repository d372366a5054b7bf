import { View } from 'react-native';

import { useListAgentOptionsQuery } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../theme/measures';
import { createCardSurface } from '../../theme/surfaces';
import { createStyleHook } from '../../theme/useTheme';

type AgentPickerProps = {
  projectId: string;
  /** Undefined selects the project's default agent. */
  agentName: string | undefined;
  onChange(agentName: string): void;
};

export function AgentPicker({ projectId, agentName, onChange }: AgentPickerProps) {
  const styles = useStyles();
  const options = useListAgentOptionsQuery({ projectId }).data?.options;
  if (options === undefined) {
    return null;
  }
  const selectedOption = options.find(option =>
    agentName === undefined ? option.isDefault : option.name === agentName,
  );
  return (
    <View style={styles.field}>
      <AppText variant="label" color="mutedText" style={styles.inset}>
        Agent
      </AppText>
      <View role="radiogroup" aria-label="Agent" style={styles.options}>
        {options.map(option => (
          <Touchable
            key={option.name}
            role="radio"
            aria-checked={option === selectedOption}
            onPress={() => onChange(option.name)}
            style={[styles.option, option === selectedOption && styles.selected]}
          >
            <AppText variant="bodyStrong" color={option === selectedOption ? 'onPrimary' : 'text'}>
              {option.name}
            </AppText>
          </Touchable>
        ))}
      </View>
      {selectedOption?.isInstalled === false && (
        <AppText variant="detail" color="waiting" style={styles.inset}>
          {selectedOption.name} isn’t installed on your computer yet.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  field: { gap: 6 },
  inset: { paddingHorizontal: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    ...createCardSurface(palette, TOUCH_TARGET / 2),
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 18,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));

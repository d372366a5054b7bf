import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeError, getErrorCode } from '../api/HostError';
import { createStyleHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; isDisabled?: boolean };
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={26} color="mutedText" />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="detail" color="mutedText" style={styles.text}>
        {message}
      </AppText>
      {children}
      {action && <Button {...action} variant="secondary" style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const isUnreachable = getErrorCode(error) === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isUnreachable ? 'Can’t reach your computer' : 'This didn’t load'}
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 72,
  },
  iconCircle: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 8,
    borderRadius: 28,
    backgroundColor: palette.selected,
  },
  text: { maxWidth: 320, textAlign: 'center' },
  action: { marginTop: 12, paddingHorizontal: 20 },
}));

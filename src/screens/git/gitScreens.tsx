import { Stack } from '../../navigation/routes';
import { CardDiffScreen } from './CardDiffScreen';
import { CommitDetailScreen } from './history/CommitDetailScreen';
import { CommitDiffScreen } from './history/CommitDiffScreen';
import { FileHistoryScreen } from './history/FileHistoryScreen';

export const gitScreens = (
  <>
    <Stack.Screen name="CommitDetail" component={CommitDetailScreen} />
    <Stack.Screen name="CommitDiff" component={CommitDiffScreen} />
    <Stack.Screen name="CardDiff" component={CardDiffScreen} />
    <Stack.Screen name="FileHistory" component={FileHistoryScreen} />
  </>
);

import { createNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { FileStackParams } from '../screens/files/fileRoutes';
import type { GitStackParams } from '../screens/git/gitRoutes';

export type SectionName = 'board' | 'git' | 'files' | 'terminal';

export type ProposalPrefill = { title: string; description: string };

export type RootStackParams = GitStackParams &
  FileStackParams & {
    Welcome: undefined;
    Pairing: undefined;
    Projects: undefined;
    /** `section` defaults to the board. `agentId` selects a terminal tab. */
    Project: { projectId: string; section?: SectionName; focusedCardId?: string; agentId?: string };
    CardDetail: { projectId: string; cardId: string };
    /** A prefilled proposal comes from the steward. */
    NewProposal: { projectId: string; prefill?: ProposalPrefill };
    ClosedCards: { projectId: string };
    Settings: undefined;
    NotificationSettings: undefined;
  };

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export const Stack = createNativeStackNavigator<RootStackParams>();

/** For overlays and notifications, which live outside the navigator. */
export const navigationRef = createNavigationContainerRef<RootStackParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

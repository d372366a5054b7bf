import { createNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type ProposalPrefill = { title: string; description: string };

export type RootStackParams = {
  Welcome: undefined;
  Pairing: undefined;
  Projects: undefined;
  Project: { projectId: string; focusedCardId?: string };
  CardDetail: { projectId: string; cardId: string };
  /** A prefilled proposal comes from the steward. */
  NewProposal: { projectId: string; prefill?: ProposalPrefill };
  ClosedCards: { projectId: string };
  Settings: undefined;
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

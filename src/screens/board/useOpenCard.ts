import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenCard(projectId: string): (cardId: string) => void {
  const navigation = useNavigation();
  return useCallback(
    cardId => navigation.navigate('CardDetail', { projectId, cardId }),
    [navigation, projectId],
  );
}

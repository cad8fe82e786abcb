import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ComposeRequest } from '../../utils/composeRequest';

/** The returned function keeps its identity. */
export function useOpenCompose(): (request: ComposeRequest) => void {
  const navigation = useNavigation();
  return useCallback((request) => navigation.navigate('Compose', request), [navigation]);
}

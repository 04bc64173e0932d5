import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/**
 * The router's first entry in the browser's history holds no screen's key, so Back to it would start that screen
 * afresh, without what was typed. Any change of state writes the entry again, whole.
 */
export function useWholeFirstEntry(): void {
  const navigation = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    return navigation.addListener('ready', () => router.setParams({}));
  }, [navigation]);
}

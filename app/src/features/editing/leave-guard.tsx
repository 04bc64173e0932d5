import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './discard-sheet';

/** Asks before the screen that holds it is left with changes unsaved. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    <DiscardSheet
      visible={!!leaving}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}

import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { DiscardSheet } from './discard-sheet';
import { OverAnyScreen } from './overlay';
import { useBrowserExits } from './use-browser-exits';

/** Asks before its screen is left with unsaved changes. Turn it off while saving, so that the save can move on. */
export function LeaveGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useBrowserExits(when);
  return (
    leaving && (
      // A screen further on can be the one that asks to go back past this one.
      <OverAnyScreen value>
        <DiscardSheet onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(undefined)} />
      </OverAnyScreen>
    )
  );
}

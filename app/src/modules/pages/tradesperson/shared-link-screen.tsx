import { publicPagesApi } from '@tradesman/contract/api/public-pages';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { failedWith } from '../../../data/client';
import { useRead } from '../../../data/use-endpoint';
import { Loaded } from '../../../ui/loaded';
import { Screen } from '../../../ui/screen';
import { Skeleton } from '../../../ui/skeleton';
import { GoneScreen } from './gone-screen';

/** Where the link to a public page lands when the installed app opens it. */
export function SharedLinkScreen(): ReactNode {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  const owner = useRead(publicPagesApi.owner, { params: { slug } });
  if (failedWith(owner.error, 'not_found')) return <GoneScreen />;
  return (
    <Screen back>
      <Loaded query={owner} skeleton={<Skeleton avatar />}>
        {({ tradespersonId }) => <Redirect href={`/tradesperson/${tradespersonId}`} />}
      </Loaded>
    </Screen>
  );
}

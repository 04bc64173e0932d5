import type { UsualPrices } from '@tradesman/contract/api/quotes';
import type { ReactNode } from 'react';
import { useUsualPrices } from '../../../data/jobs';
import { EditorLoader } from '../../../editing/editor-loader';

interface WithUsualPricesProps {
  title: string;
  children: (usual: UsualPrices) => ReactNode;
}

/** Waits for the tax and currency that a form of lines starts with. A copy from the last minute will do. */
export function WithUsualPrices(props: WithUsualPricesProps): ReactNode {
  return <EditorLoader {...props} query={{ ...useUsualPrices(), isFetchedAfterMount: true }} />;
}

import type { Position } from '@tradesman/contract/rules/distance';
import type { Trade } from '@tradesman/contract/rules/trades';
import { useState } from 'react';
import { allAround } from '../../../data/on-call';
import { useJobReading } from '../../../data/search';

/** The trade that a description last pointed to, so that it does not come and go while someone types. */
export function useDescribedTrade(description: string, near: Position | undefined): Trade | undefined {
  const read = useJobReading(near ? [description] : [], allAround(near)).data?.trades[0];
  const [trade, setTrade] = useState(read);
  if (read && read !== trade) setTrade(read);
  return trade;
}

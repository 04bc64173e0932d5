import { proposalsApi } from '@tradesman/contract/api/proposals';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { answerProposal } from './answer-proposal';
import { listOtherTimes } from './list-other-times';
import { propose } from './propose';

export const proposals: Feature = {
  routes: [
    route(proposalsApi.otherTimes, listOtherTimes),
    route(proposalsApi.propose, propose),
    route(proposalsApi.answer, answerProposal),
  ],
  // Times and prices are part of the bare booking, and are exported with it.
  personalData: { proposals: 'none' },
};

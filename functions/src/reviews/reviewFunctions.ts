import type { AreaFunctions } from '../platform/areaFunctions';
import { defineWriteTrigger } from '../platform/defineTrigger';
import { handleReviewWrite } from './handleReviewWrite';

export const reviewFunctions: AreaFunctions = {
  triggers: [
    defineWriteTrigger({ name: 'handleReviewWrite', collectionName: 'reviews', handler: handleReviewWrite }),
  ],
};

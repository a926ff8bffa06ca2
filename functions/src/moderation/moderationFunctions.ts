import type { AreaFunctions } from '../platform/areaFunctions';

export const moderationFunctions: AreaFunctions = {};

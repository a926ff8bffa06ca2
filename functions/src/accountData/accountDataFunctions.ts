import type { AreaFunctions } from '../platform/areaFunctions';

export const accountDataFunctions: AreaFunctions = {};

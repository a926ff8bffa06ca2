import type { AreaFunctions } from '../platform/areaFunctions';

export const sightingFunctions: AreaFunctions = {};

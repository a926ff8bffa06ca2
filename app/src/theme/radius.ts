export const RADIUS = { field: 12, card: 16, sheet: 22, pill: 999 } as const;

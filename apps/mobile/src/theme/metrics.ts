export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, page: 20 } as const;
export const RADIUS = { row: 12, button: 16, dialog: 20, card: 22, sheet: 32, pill: 999 } as const;
export const SIZE = { target: 44, field: 50, button: 56, dock: 76, column: 480 } as const;

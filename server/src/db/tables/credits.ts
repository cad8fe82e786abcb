export type CreditTables = Record<never, never>;

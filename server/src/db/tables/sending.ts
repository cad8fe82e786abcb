export type SendingTables = Record<never, never>;

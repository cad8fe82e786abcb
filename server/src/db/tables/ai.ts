export type AiTables = Record<never, never>;

import type { Endpoint } from '../api';

export const aiEndpoints = {} as const satisfies Record<string, Endpoint>;

import type { Endpoint } from '../api';

export const creditEndpoints = {} as const satisfies Record<string, Endpoint>;

export const billingEndpoints = {} as const satisfies Record<string, Endpoint>;

import type { Endpoint } from '../api';

export const sendingEndpoints = {} as const satisfies Record<string, Endpoint>;

export const sendingTransferEndpoints = {} as const satisfies Record<string, Endpoint>;

import type { Endpoint } from '../api';
import { flagsSchema } from './schemas';

export const flagEndpoints = {
  getFlags: {
    method: 'GET',
    path: '/flags',
    summary: "Get the features for the user's region, by account kind",
    response: flagsSchema,
  },
} as const satisfies Record<string, Endpoint>;

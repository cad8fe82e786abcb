import { z } from 'zod';
import type { Endpoint } from '../api';

export const monitoringEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when the server is ready',
    access: 'public',
    response: z.object({ status: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;

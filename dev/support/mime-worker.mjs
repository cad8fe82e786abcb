// Node 20 does not pass loader hooks on to worker threads, so this entry registers tsx itself.
import { register } from 'tsx/esm/api';

register();

export default (await import('../../server/src/mime/mime-worker.ts')).default;

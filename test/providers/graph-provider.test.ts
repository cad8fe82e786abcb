import { afterAll, beforeAll, describe } from 'vitest';
import { startMicrosoftServer } from '../../dev/stand-ins/microsoft/microsoft-server';
import { describeProviderContract } from './contract';
import { openMailbox } from './contract/fixture';
import { createGraphFixture } from './graph-fixture';
import { describeGraphFailures } from './graph/failures';
import { describeGraphResponses } from './graph/responses';
import { describeGraphSearch } from './graph/search';
import { describeGraphSending } from './graph/sending';
import { describeGraphSync } from './graph/sync';

let server;
beforeAll(async () => {
  server = await startMicrosoftServer();
});
afterAll(() => server.stop());

const createFixture = () => createGraphFixture(server);
const openGraphMailbox = () => openMailbox(createFixture);

describe('the provider contract', () => describeProviderContract(createFixture));
describeGraphSync(openGraphMailbox, createFixture);
describeGraphSearch(openGraphMailbox);
describeGraphSending(openGraphMailbox);
describeGraphFailures(openGraphMailbox);
describeGraphResponses();

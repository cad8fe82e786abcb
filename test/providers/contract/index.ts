import { describeActions } from './actions';
import { describeChanges } from './changes';
import type { FixtureFactory } from './fixture';
import { describeListing } from './listing';
import { describeReading } from './reading';
import { describeSearch } from './search';
import { describeSending } from './sending';

/** The behaviour that every MailProvider has to show. Call it inside a `describe` block. */
export function describeProviderContract(createFixture: FixtureFactory): void {
  describeListing(createFixture);
  describeChanges(createFixture);
  describeReading(createFixture);
  describeActions(createFixture);
  describeSearch(createFixture);
  describeSending(createFixture);
}

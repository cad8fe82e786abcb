import { parseArgs } from 'node:util';
import { z } from 'zod';
import { createServiceGroup } from '../../dev/support/service-group';
import { checkRun, getFolderSubjects } from './invariants';
import { getOutputDirectory, runHarness } from './run-harness';

const MAX_RECOVERY_MS = 30_000;
const MAX_PRINTED_VIOLATIONS = 10;

function parseOptions() {
  const { values } = parseArgs({
    options: { faults: { type: 'string' }, seed: { type: 'string' } },
  });
  const countSchema = z.coerce.number().int().min(0);
  return z
    .object({ faults: countSchema.default(1000), seed: countSchema.default(1) })
    .parse(values);
}

function countOutcomes(observations): Record<string, number> {
  const counts = { 'extra draft versions': 0 };
  for (const observation of observations) {
    const { sends, draftSubjects } = observation.acknowledged;
    for (const { outcome } of sends) counts[outcome] = (counts[outcome] ?? 0) + 1;
    const versionCount = getFolderSubjects(observation, 'drafts').length;
    counts['extra draft versions'] += versionCount - Object.keys(draftSubjects).length;
  }
  return counts;
}

const { faults, seed } = parseOptions();
const services = createServiceGroup();
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => services.stop().finally(() => process.exit(1)));
}

console.log(
  `Injecting ${faults} faults with seed ${seed}. Server logs: ${getOutputDirectory(seed)}`,
);
const run = await runHarness(seed, faults, services);
const { faultCounts, operationCounts, recoveryMs, baselineMs, withDeadAccountsMs } = run;
const outcomes = countOutcomes(run.observations);
console.log({ faultCounts, operationCounts, outcomes, recoveryMs, baselineMs, withDeadAccountsMs });

for (const [name, violations] of Object.entries(checkRun(run, MAX_RECOVERY_MS))) {
  console.log(
    violations.length === 0 ? `ok      ${name}` : `FAILED  ${name} (${violations.length})`,
  );
  for (const violation of violations.slice(0, MAX_PRINTED_VIOLATIONS))
    console.log(`        ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

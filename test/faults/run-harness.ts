import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createServiceGroup, type ServiceGroup } from '../../dev/support/service-group';
import { startCluster, type Cluster } from './cluster';
import { measureDeadAccountEffect } from './dead-account';
import { injectFaults } from './inject-faults';
import { checkData } from './invariants';
import { observeWorkload } from './observe';
import { createWorkload, runWorkloads, type Workload } from './workload';

const SETTLE_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 250;

/** Inside the project, so that the bundle finds node_modules. */
export function getOutputDirectory(seed: number): string {
  return fileURLToPath(new URL(`../../.cache/faults/${seed}`, import.meta.url));
}

async function hasPendingActions({ db }: Cluster, workloads: Workload[]): Promise<boolean> {
  const action = await db
    .selectFrom('message_actions')
    .select('id')
    .where('state', '=', 'pending')
    .where(
      'account_id',
      'in',
      workloads.map(({ accountId }) => accountId),
    )
    .executeTakeFirst();
  return action !== undefined;
}

/** Resolves with the first observations that violate nothing, or the last before the timeout. */
async function observeUntilSettled(cluster: Cluster, workloads: Workload[]) {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  // Observing requests a sync, and the queue has to drain without that help.
  while (Date.now() < deadline && (await hasPendingActions(cluster, workloads))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
  for (;;) {
    const observations = await Promise.all(workloads.map((item) => observeWorkload(cluster, item)));
    const violations = Object.values(checkData(observations)).flat();
    if (violations.length === 0 || Date.now() > deadline) return observations;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Stopping `services` ends the run's processes and drops its database. */
export async function runHarness(
  seed: number,
  faultCount: number,
  services: ServiceGroup = createServiceGroup(),
) {
  try {
    const cluster = await startCluster(services, getOutputDirectory(seed));
    const workloads = await Promise.all(
      cluster.mailHosts.map((host) => createWorkload(cluster, host)),
    );
    const deadAccountEffect = await measureDeadAccountEffect(services, cluster);

    const workController = new AbortController();
    const work = runWorkloads(workloads, seed, workController.signal);
    const faultCounts = await injectFaults(cluster, seed, faultCount);
    const lastFaultTime = performance.now();
    workController.abort();
    const workResult = await work;
    const observations = await observeUntilSettled(cluster, workloads);

    return {
      ...deadAccountEffect,
      ...workResult,
      faultCounts,
      observations,
      recoveryMs: Math.round(performance.now() - lastFaultTime),
      crashCount: cluster.processes.reduce((total, server) => total + server.getCrashCount(), 0),
    };
  } finally {
    await services.stop();
  }
}

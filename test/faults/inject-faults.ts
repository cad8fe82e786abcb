import { setTimeout } from 'node:timers/promises';
import type { Cluster } from './cluster';
import type { FaultProxy } from './fault-proxy';
import { createRandom } from './random';

const FAULT_INTERVAL_MS = 250;
const MAX_STALL_MS = 12_000;

const END_OF_DATA = /(^|\r\n)\.\r\n$/;
const SMTP_STAGES = [/^EHLO/, /^AUTH/, /^MAIL FROM/, /^RCPT TO/m, /^DATA/m, END_OF_DATA];
const IMAP_STAGES = [
  / (LOGIN|AUTHENTICATE) /,
  / (SELECT|EXAMINE) /,
  / UID (FETCH|SEARCH) /,
  / UID STORE /,
  / UID (MOVE|COPY) /,
  / UID EXPUNGE /,
  / APPEND /,
];
const SQL_STAGES = [
  /begin/,
  /select /,
  /insert into/,
  /update "/,
  /delete from/,
  /commit/,
  /"sends"/,
  /"credit_holds"/,
];
const API_CALLS = [
  /^POST \/send/,
  /^POST \/messages/,
  /^POST \/ai/,
  /^PUT \/todos/,
  /^PUT \/drafts/,
];

/** Injects faults until `faultCount` have taken effect, and resolves with their counts by kind. */
export async function injectFaults(cluster: Cluster, seed: number, faultCount: number) {
  const { databaseProxy, apiProxies, mailHosts, processes } = cluster;
  const { pickItem, nextInteger } = createRandom(`${seed}:faults`);
  const imapProxies = mailHosts.map((host) => host.imapProxy);
  const smtpProxies = mailHosts.map((host) => host.smtpProxy);
  const stallController = new AbortController();

  function cutAtStage(proxies: FaultProxy[], stages: RegExp[], onFire: () => void) {
    const isExecuted = pickItem([true, false]);
    pickItem(proxies).addTrigger({ pattern: pickItem(stages), isExecuted, onFire });
  }

  /** A proxy cannot tell which process a connection belongs to, so both of that role are killed. */
  function killAtStage(onFire: () => void) {
    const [role, proxies, stage] = pickItem([
      ['api', smtpProxies, END_OF_DATA],
      ['api', imapProxies, / APPEND /],
      ['worker', imapProxies, / UID (MOVE|COPY) /],
    ]);
    cutAtStage(proxies, [stage], () => {
      for (const server of processes) if (server.role === role) server.kill();
      onFire();
    });
  }

  function killProcess(onFire: () => void) {
    const server = pickItem(processes);
    if (!server.isReady()) return;
    server.kill();
    onFire();
  }

  function cutAllConnections(onFire: () => void) {
    pickItem([databaseProxy, pickItem(imapProxies)]).cutAllConnections();
    onFire();
  }

  async function stallMailServer(onFire: () => void) {
    const proxy = pickItem([...imapProxies, ...smtpProxies]);
    proxy.setStalled(true);
    onFire();
    await setTimeout(nextInteger(MAX_STALL_MS), null, { signal: stallController.signal }).catch(
      () => null,
    );
    proxy.setStalled(false);
  }

  function dropAnswer(onFire: () => void) {
    pickItem(apiProxies).addTrigger({ pattern: pickItem(API_CALLS), isExecuted: true, onFire });
  }

  const faultKinds = [
    { name: 'process killed', weight: 1, inject: killProcess },
    { name: 'processes killed at a mail command', weight: 1, inject: killAtStage },
    { name: 'all PostgreSQL or IMAP connections cut', weight: 1, inject: cutAllConnections },
    { name: 'mail server stalled', weight: 1, inject: stallMailServer },
    { name: 'API answer dropped', weight: 8, inject: dropAnswer },
    {
      name: 'PostgreSQL cut',
      weight: 12,
      inject: (onFire) => cutAtStage([databaseProxy], SQL_STAGES, onFire),
    },
    {
      name: 'IMAP cut',
      weight: 10,
      inject: (onFire) => cutAtStage(imapProxies, IMAP_STAGES, onFire),
    },
    {
      name: 'SMTP cut',
      weight: 6,
      inject: (onFire) => cutAtStage(smtpProxies, SMTP_STAGES, onFire),
    },
  ];
  const faultCounts = Object.fromEntries(faultKinds.map(({ name }) => [name, 0]));
  const getTotalCount = () => Object.values(faultCounts).reduce((total, count) => total + count);

  // Sampling without replacement keeps a short run close to the weights.
  const remainingKinds = [];
  cluster.isInjectingFaults = true;
  while (getTotalCount() < faultCount) {
    await setTimeout(FAULT_INTERVAL_MS);
    if (remainingKinds.length === 0) {
      remainingKinds.push(...faultKinds.flatMap((kind) => Array(kind.weight).fill(kind)));
    }
    const [{ name, inject }] = remainingKinds.splice(nextInteger(remainingKinds.length), 1);
    inject(() => (faultCounts[name] += 1));
  }

  cluster.isInjectingFaults = false;
  stallController.abort();
  for (const proxy of [databaseProxy, ...apiProxies, ...imapProxies, ...smtpProxies])
    proxy.clearTriggers();
  return faultCounts;
}

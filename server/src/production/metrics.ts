import { SECOND } from '@kinkeli/core';
import { count, isNotNull, min } from 'drizzle-orm';
import express from 'express';
import { createServer, type Server } from 'node:http';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { openDatabase, PING_TIMEOUT } from '../database/connect';
import { GATEWAYS, type Meter } from '../outside';
import { isHeldAfterRestore } from '../store/restores';
import { incomingTransfers, transfers } from '../store/tables/transfers';
import { within } from '../support/time';
import { chainToShow, daysLeft } from './certificates';
import type { Deployment } from './deployment';

const BUCKETS = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 30, 60, 300];
const POOL_SAMPLE = SECOND / 20;

const described = <Label extends string>(registry: Registry, name: string, help: string, ...labelNames: Label[]) => ({
  name: `kinkeli_${name}`,
  help,
  labelNames,
  registers: [registry],
});

function createMeter(registry: Registry): Meter {
  const payments = new Counter(described(registry, 'payments_total', 'Payments that ended', 'route', 'outcome'));
  const settling = new Histogram({
    ...described(registry, 'settlement_seconds', 'From confirmation to settlement at another institution'),
    buckets: BUCKETS,
  });
  const calls = new Counter(described(registry, 'calls_total', "The app's calls", 'call', 'outcome'));
  const latency = new Histogram({
    ...described(registry, 'call_seconds', 'Time taken to answer a call', 'call'),
    buckets: BUCKETS,
  });
  const failures = new Counter(described(registry, 'gateway_failures_total', 'Messages not taken', 'gateway'));
  const down = new Gauge(described(registry, 'gateway_down', '1 while a gateway hangs', 'gateway'));
  for (const gateway of GATEWAYS) [failures, down].forEach((metric) => metric.inc({ gateway }, 0));

  return {
    transfersEnded(ended) {
      for (const { kind, direction, overNetwork, status, createdAt, settledAt } of ended) {
        // A payment inside the bank has a row on each side.
        if (kind !== 'payment' || (direction === 'in' && !overNetwork)) continue;
        const route = overNetwork ? direction : 'in_bank';
        payments.inc({ route, outcome: status });
        if (route === 'out' && settledAt) settling.observe((settledAt.getTime() - createdAt.getTime()) / SECOND);
      }
    },
    callAnswered(call, outcome, milliseconds) {
      calls.inc({ call, outcome });
      latency.observe({ call }, milliseconds / SECOND);
    },
    gatewayFailed: (gateway) => failures.inc({ gateway }),
    gatewayChanged: (gateway, isDown) => down.set({ gateway }, Number(isDown)),
  };
}

// Each of these returns the function that brings its gauges up to date for a scrape.

function watchPool(registry: Registry, pool: Pool) {
  const waited = new Counter(described(registry, 'pool_wait_seconds_total', 'Time spent waiting for a connection'));
  const waiting = new Gauge(described(registry, 'pool_waiting', 'Queries waiting for a connection'));
  const busy = new Gauge(described(registry, 'pool_busy', 'Connections in use'));
  // The pool has no event for a wait, so its queue is sampled.
  setInterval(() => waited.inc((pool.waitingCount * POOL_SAMPLE) / SECOND), POOL_SAMPLE).unref();
  return () => {
    waiting.set(pool.waitingCount);
    busy.set(pool.totalCount - pool.idleCount);
  };
}

function watchDatabase(registry: Registry, pool: Pool) {
  const up = new Gauge(described(registry, 'database_up', '1 if the database answered this scrape'));
  const pending = new Gauge(described(registry, 'pending_transfers', 'Transfers with no final status', 'route'));
  const oldest = new Gauge(described(registry, 'oldest_pending_seconds', 'Age of the oldest of them', 'route'));
  const held = new Gauge(described(registry, 'restore_hold', '1 until the hold after a restore is lifted'));
  const db = openDatabase(pool);

  async function read(): Promise<number> {
    for (const [route, table] of Object.entries({ out: transfers, in: incomingTransfers })) {
      const [open] = await db
        .select({ count: count(), since: min(table.createdAt) })
        .from(table)
        .where(isNotNull(table.dueAt));
      pending.set({ route }, open?.count ?? 0);
      oldest.set({ route }, open?.since ? (Date.now() - open.since.getTime()) / SECOND : 0);
    }
    held.set(Number(await isHeldAfterRestore(db)));
    return 1;
  }
  // The other metrics are wanted most when the database is out.
  return async () => up.set(await within(PING_TIMEOUT, read()).catch(() => 0));
}

function watchCertificates(registry: Registry, { api: { chain, key }, network, bankApi }: Deployment) {
  const gauge = new Gauge(described(registry, 'certificate_days_left', 'Days until it expires', 'setting', 'subject'));
  const files = {
    API_CERT_FILE: chain && key ? chainToShow({ chain, key }) : [],
    BANK_CERT_FILE: chainToShow(network.bank),
    BANK_API_CLIENTS_FILE: bankApi.clients ?? [],
    NETWORK_CA_FILE: network.authorities,
    NETWORK_CERT_FILE: network.pinned,
  };
  return () => {
    for (const [setting, certificates] of Object.entries(files))
      daysLeft(certificates).forEach((days, subject) => gauge.set({ setting, subject }, days));
  };
}

/** The meter to hand to the server, and a listener for `GET /metrics`. No metric names a customer. */
export function createMetrics(deployment: Deployment, pool: Pool): { meter: Meter; listener: Server } {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const updates = [watchPool(registry, pool), watchDatabase(registry, pool), watchCertificates(registry, deployment)];
  const app = express().set('etag', false).set('x-powered-by', false);
  app.get('/metrics', async (_request, response) => {
    await Promise.all(updates.map((update) => update()));
    response.type(registry.contentType).send(await registry.metrics());
  });
  return { meter: createMeter(registry), listener: createServer(app) };
}

import { setTimeout } from 'node:timers/promises';

import type { Dependencies } from '../../dependencies.js';
import { dispatchSignals } from './signalDispatch.js';
import { FULL_REFETCH_SIGNAL, listenForSignals, publishSignals, type Signal } from './signalQueries.js';

// A change waits at most one interval to be published, and one more on the instance that holds the stream.
const RELAY_INTERVAL_MS = 150;
const RECONNECT_DELAY_MS = 1000;

/** Carries committed changes to the open event streams of every instance. Returns a function that stops it. */
export function startSignalRelay(dependencies: Dependencies): () => Promise<void> {
  const controller = new AbortController();
  const runningRelay = relayWithReconnection(dependencies, controller.signal);
  return () => {
    controller.abort();
    return runningRelay;
  };
}

async function relayWithReconnection(dependencies: Dependencies, stopSignal: AbortSignal): Promise<void> {
  while (!stopSignal.aborted) {
    // The relay's frequent, short statements are the heartbeat of the whole pool. The timer also covers the wait
    // for a connection, because silent statements can occupy them all.
    const silenceTimer = dependencies.pool.startSilenceTimer();
    try {
      await relayOnOneConnection(dependencies, stopSignal, silenceTimer).finally(() =>
        clearTimeout(silenceTimer),
      );
    } catch (error) {
      dependencies.logger.warn({ err: error }, 'Signal relay failed; reconnecting');
      await setTimeout(RECONNECT_DELAY_MS);
    }
  }
}

/** Every statement runs on the LISTEN connection, which detects its loss and never waits for a busy pool. */
async function relayOnOneConnection(
  { pool, clock }: Dependencies,
  stopSignal: AbortSignal,
  silenceTimer: NodeJS.Timeout,
): Promise<void> {
  const client = await pool.connect();
  try {
    // Signals that were published while no connection listened are lost, so every stream refetches.
    const receivedSignals: Signal[] = [FULL_REFETCH_SIGNAL];
    await listenForSignals(client, (signal) => receivedSignals.push(signal));
    while (!stopSignal.aborted) {
      await publishSignals(client);
      await dispatchSignals(client, receivedSignals.splice(0), clock.getCurrentTime());
      silenceTimer.refresh();
      await setTimeout(RELAY_INTERVAL_MS);
    }
  } finally {
    client.release(true);
  }
}

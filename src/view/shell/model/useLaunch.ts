import type { QueryClient } from '@tanstack/react-query';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { goldEditTable } from '~/entity/gold';
import { holdingTable } from '~/entity/holding';
import { snapshotQuery } from '~/entity/price';
import { purchaseTable } from '~/entity/purchase';
import { loadSettings } from '~/entity/settings';
import { StorageError, type StorageProblem } from '~/shared/db';

void preventAutoHideAsync();

type LaunchState = 'loading' | 'ready' | StorageProblem;

async function loadRecords(client: QueryClient): Promise<LaunchState> {
  try {
    await Promise.all([
      client.query(holdingTable.query),
      client.query(goldEditTable.query),
      client.query(snapshotQuery),
    ]);
    return 'ready';
  } catch (error) {
    return error instanceof StorageError ? error.problem : 'unusable';
  }
}

/** Holds the splash screen until the first frame can have the right language, theme and figures. */
export function useLaunch(client: QueryClient): LaunchState {
  const [state, setState] = useState<LaunchState>('loading');

  useEffect(() => {
    void Promise.all([loadRecords(client), loadSettings()]).then(([result]) => setState(result));
  }, [client]);

  useEffect(() => {
    if (state !== 'loading') hideSplash();
    // The total does not need the purchases. If this read fails, the Vault reads again and reports it.
    if (state === 'ready') client.query(purchaseTable.query).catch(() => {});
  }, [client, state]);

  return state;
}

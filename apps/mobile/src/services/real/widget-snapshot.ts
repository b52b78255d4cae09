import { SNAPSHOT_VERSION, type WidgetSnapshot } from '@cardfold/core/widget';
import { readJson, writeJson } from '../storage';
import { storage } from './device-storage';

/** As in app.json. */
export const WIDGET_NAME = 'Overview';

const KEY = 'widget';

export async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const stored = await readJson<WidgetSnapshot>(storage, KEY);
  return stored?.version === SNAPSHOT_VERSION ? stored : null;
}

/** Call it after drawing: if the app dies in between, the next start sees a difference and draws again. */
export const keepSnapshot = (snapshot: WidgetSnapshot): Promise<void> => writeJson(storage, KEY, snapshot);

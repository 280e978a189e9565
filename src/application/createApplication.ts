import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';
import { startBeatGridAnalysis } from './analysis/startBeatGridAnalysis';
import type { AppContext } from './AppContext';
import { startCueScheduler } from './cues/cueScheduler';
import { createImportQueue, type ImportQueue } from './import/createImportQueue';
import { startCheckpoints } from './playback/checkpoints';
import {
  createPlaybackController,
  type PlaybackController,
} from './playback/createPlaybackController';
import { startPlayHistory } from './playback/startPlayHistory';
import {
  createPurchaseController,
  type PurchaseController,
} from './purchases/createPurchaseController';
import { startLanguageSelection } from './startLanguageSelection';
import { loadRecords } from './storage/loadRecords';
import { recoverFiles } from './storage/recoverFiles';
import { startBackups } from './storage/startBackups';

export type Application = AppContext & {
  importQueue: ImportQueue;
  playback: PlaybackController;
  purchases: PurchaseController;
};

/** Runs once, outside React, because playback and cues continue while no screen is mounted. */
export function createApplication(services: Services): Application {
  const context: AppContext = { services, stores: createStores() };
  loadRecords(context);
  startLanguageSelection(context);
  const filesRecovered = recoverFiles(context);

  const application: Application = {
    ...context,
    importQueue: createImportQueue(context, filesRecovered),
    playback: createPlaybackController(context),
    purchases: createPurchaseController(context),
  };
  startCueScheduler(context);
  startPlayHistory(context);
  startCheckpoints(context);
  startBackups(context);
  void filesRecovered.then(() => startBeatGridAnalysis(context));
  return application;
}

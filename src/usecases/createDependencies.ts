import pLimit, { type LimitFunction } from 'p-limit';
import { prepareDatabase } from '../database/prepareDatabase';
import { readSettings } from '../repositories/appStateRepository';
import { purgeAllMarkedRecords } from '../repositories/historyRepository';
import type { PlatformServices } from '../services/PlatformServices';
import { createStores, type Stores } from '../store/createStores';
import type { SqlConnection } from '../types/sql';
import { logError } from '../utils/logError';

/** What use cases and screens work with while the database is open. */
export interface Dependencies extends PlatformServices, Stores {
  database: SqlConnection;
  /** Serial queues. They are independent, so a clean never waits for a screenshot. */
  linkQueue: LimitFunction;
  importQueue: LimitFunction;
  recognitionQueue: LimitFunction;
}

/** Opens and upgrades the database. On failure it is closed again and never deleted. */
export async function createDependencies(
  services: PlatformServices,
): Promise<Dependencies> {
  const database = await services.openDatabase();
  try {
    await prepareDatabase(database);
    const settings = await readSettings(database);
    // Undo does not survive a restart. A full disk must not prevent the launch.
    await database
      .runTransaction(purgeAllMarkedRecords)
      .catch(error => logError('purgeAllMarkedRecords', error));
    return {
      ...services,
      ...createStores(settings),
      database,
      linkQueue: pLimit(1),
      importQueue: pLimit(1),
      recognitionQueue: pLimit(1),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

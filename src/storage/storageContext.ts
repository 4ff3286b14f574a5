import type { Clock } from '@/domain/clock';
import type { IdGenerator } from '@/domain/idGenerator';

import type { Database } from './database';

/** What a write needs. Reads take only a `SqlExecutor`, so they also run inside a transaction. */
export interface StorageContext {
  database: Database;
  clock: Clock;
  generateId: IdGenerator;
}

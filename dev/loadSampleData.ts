import type { Services } from '@/services/services';

import { insertSampleData } from './sampleData/insertSampleData';

/** Adds the sample data to the app's database, unless it already has documents. */
export async function loadSampleData({
  databaseFiles,
  clock,
  generateId,
}: Services): Promise<void> {
  const database = await databaseFiles.openAppDatabase();
  try {
    await insertSampleData({ database, clock, generateId });
  } finally {
    await database.close();
  }
}

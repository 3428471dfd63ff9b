import { z } from 'zod';
import { databaseUrlSchema } from './config.ts';
import { migrateDatabase } from './database/migrateDatabase.ts';

const { DATABASE_URL } = z.object({ DATABASE_URL: databaseUrlSchema }).parse(process.env);
await migrateDatabase(DATABASE_URL);

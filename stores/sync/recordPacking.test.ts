import { buildSyncedFields } from '@/test/builders';
import { packRecords, unpackRecords } from './recordPacking';

it('restores records with null, absent and nested fields from JSON', () => {
  const records = [
    { ...buildSyncedFields('scope'), title: '1', count: 1, authorId: null },
    { ...buildSyncedFields('scope'), title: '', attachment: { name: 'a.pdf' }, names: ['Mia'] },
  ];

  expect(unpackRecords(JSON.parse(JSON.stringify(packRecords(records))))).toEqual(records);
});

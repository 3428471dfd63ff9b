import { searchItems } from '@/domain/search';
import type { Schemas } from '@/services/api/types';

export function searchSubjects(subjects: Schemas['Subject'][], query: string): Schemas['Subject'][] {
  return searchItems(subjects, query, ({ name, shortName, teacher, room }) => ({
    title: name,
    body: `${shortName} ${teacher} ${room}`,
  }));
}

import type { LucideIcon } from 'lucide-react-native';

/** A tombstone of any collection, as Recently deleted lists it. */
export interface DeletedItem {
  id: string;
  title: string;
  /** What kind of record it is, such as "Homework · Maths". */
  description: string;
  icon: LucideIcon;
  color?: string;
  deletedBy: string | null;
  deletedAt: string;
  restore: () => Promise<unknown>;
}

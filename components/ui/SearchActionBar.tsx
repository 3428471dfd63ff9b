import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { IconButton } from '../common/Button';
import { ActionBar } from './ActionBar';
import { BackButton } from './BackButton';
import type { LabeledAction } from './EmptyState';
import { SearchField } from './SearchField';

interface SearchActionBarProps {
  query: string;
  onQueryChange: (query: string) => void;
  addAction?: LabeledAction;
}

/** The action bar of a list: Back, search and Add. */
export function SearchActionBar({ query, onQueryChange, addAction }: SearchActionBarProps): ReactElement {
  return (
    <ActionBar>
      <BackButton />
      <SearchField value={query} onChangeText={onQueryChange} />
      {addAction && <IconButton {...addAction} variant="primary" icon={Plus} />}
    </ActionBar>
  );
}

export interface LetterListProps {
  query: string;
  /** The letter beside the list in the wide layout. */
  selectedId: string | undefined;
  onOpen: (letterId: string) => void;
}

export interface LetterRowProps<Letter> {
  letter: Letter;
  isSelected?: boolean;
  onOpen: (letterId: string) => void;
}

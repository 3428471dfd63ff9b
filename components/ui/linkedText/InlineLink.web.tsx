import type { ReactElement } from 'react';
import type { InlineLinkProps } from './types';

const LINK_STYLE = { color: 'inherit' };

/** A real anchor works by keyboard and in the context menu. Its click must not reach a pressable around it. */
export function InlineLink({ text, url }: InlineLinkProps): ReactElement {
  return (
    <a href={url} target="_blank" rel="noreferrer" onClick={(event) => event.stopPropagation()} style={LINK_STYLE}>
      {text}
    </a>
  );
}

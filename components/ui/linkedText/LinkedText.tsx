import type { ReactElement } from 'react';
import { splitLinks } from '@/domain/links';
import { Text, type TextProps } from '../../common/Text';
import { InlineLink } from './InlineLink';

interface LinkedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Called when the device cannot open a link. */
  onLinkError: (error: unknown) => void;
}

/** A user's text whose web addresses are tappable. */
export function LinkedText({ text, onLinkError, ...textProps }: LinkedTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? (
          <InlineLink key={index} text={segment.text} url={segment.url} onError={onLinkError} />
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

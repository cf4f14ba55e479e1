import type { ReactElement } from 'react';

import { Phrase } from '@/components/ui/Phrase';
import { Text } from '@/components/ui/Text';
import { asSentence } from '@/core/wording/sentences';

interface Props {
  place: string;
  text: string;
  /** Lines after the clue, such as its status. */
  notes?: string[];
}

/** A clue and where it stands, as one swipe. */
export function ClueLine({ place, text, notes = [] }: Props): ReactElement {
  return (
    <Phrase spoken={[`${place}.`, asSentence(text), ...notes].join(' ')} className="gap-1">
      <Text variant="detail">{place}</Text>
      <Text variant="strong">{text}</Text>
      {notes.map((note, index) => (
        <Text key={index} variant="detail">
          {note}
        </Text>
      ))}
    </Phrase>
  );
}

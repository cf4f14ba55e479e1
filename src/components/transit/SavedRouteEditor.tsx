import { type ReactElement, type RefObject, useRef } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { ControlAction } from '@/components/ui/Control';
import { ButtonRow } from '@/components/ui/Layout';
import { Phrase } from '@/components/ui/Phrase';
import type { SavedRoute } from '@/core/models/saved-route';
import { savedRouteWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import { moveFocus } from '@/services/device/focus';

import { SavedRouteLines } from './SavedRouteRow';

interface Props {
  entry: SavedRoute;
  moves: ControlAction[];
  deletion: ControlAction;
  handle: ReactElement;
}

function MoveButton({ move, words }: { move: ControlAction; words: string }): ReactElement {
  const ref: RefObject<unknown> = useRef(null);
  function press(): void {
    move.run();
    // Moving a row can drop focus. Keeping it here lets the rider move again with one activation.
    moveFocus(ref);
  }
  return <Button label={move.label} name={`${move.label}: ${words}`} focusRef={ref} onPress={press} />;
}

/** A saved route with its Move up, Move down and Delete buttons. */
export function SavedRouteEditor({ entry, moves, deletion, handle }: Props): ReactElement {
  const words = savedRouteWords(t, entry);
  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Phrase spoken={words} className="gap-2">
            <SavedRouteLines entry={entry} />
          </Phrase>
        </View>
        {handle}
      </View>
      <ButtonRow>
        {moves.map((move) => (
          <MoveButton key={move.label} move={move} words={words} />
        ))}
        <Button
          label={deletion.label}
          name={`${deletion.label}: ${words}`}
          variant="danger"
          onPress={deletion.run}
        />
      </ButtonRow>
    </Card>
  );
}

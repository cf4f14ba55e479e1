import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { GestureRoot } from '@/components/ui/GestureRoot';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { GuidancePress, GuidanceView } from '@/core/guidance';
import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/i18n';

interface Props {
  view: GuidanceView;
  onPress(control: GuidancePress): void;
}

/** One big distance or one clue. It is one element in both phases, so focus stays on it as they change. */
export function GuidancePanel({ view, onPress }: Props): ReactElement {
  const { phase, distance, direction, cluePlace, clueText, clueIndex, clueCount } = view;
  const doubleTap = useMemo(
    () =>
      Gesture.Tap()
        .numberOfTaps(2)
        .runOnJS(true)
        .onEnd((_, finished) => finished && onPress('where')),
    [onPress],
  );
  const position = distance ? [distance, direction].filter(Boolean).join(', ') : t('walk.noPosition');
  const clue = clueText && `${cluePlace}. ${clueText}`;
  const clueLeads = phase === 'clues' && clue;
  const largeText = useLargeText();
  // Enlarged again, display sizes would break words in the middle.
  const [biggest, big] = largeText ? (['clue', 'strong'] as const) : (['display', 'clue'] as const);

  return (
    <GestureRoot>
      <GestureDetector gesture={doubleTap} touchAction="pan-y">
        <View collapsable={false} testID="guidance-panel">
          <Stepper
            name={t(clue ? 'walk.cluePanel' : 'walk.distancePanel')}
            valueText={clue || position}
            index={clueIndex}
            count={clueCount}
            onNext={() => onPress('next')}
            onPrevious={() => onPress('previous')}
            className="min-h-[160px] justify-center gap-2 rounded-xl border border-line bg-card p-4"
          >
            {!clueLeads && (
              <>
                <Text variant={distance && direction ? biggest : big} className="text-center">
                  {distance ?? position}
                </Text>
                {direction && (
                  <Text variant={big} className="text-center text-brand">
                    {direction}
                  </Text>
                )}
              </>
            )}
            {/* At large text only a few lines show, so the clue comes before its place. */}
            {clue && (
              <View className={`gap-2 ${largeText ? 'flex-col-reverse' : ''}`}>
                <Text variant="strong" className="text-brand">
                  {cluePlace}
                </Text>
                <Text variant={clueLeads ? big : 'body'}>{clueText}</Text>
              </View>
            )}
          </Stepper>
        </View>
      </GestureDetector>
    </GestureRoot>
  );
}

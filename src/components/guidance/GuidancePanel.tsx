import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Callout } from '@/components/ui/Callout';
import { GestureRoot } from '@/components/ui/GestureRoot';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import type { GuidanceView } from '@/core/guidance';
import { joinPhrases, joinSentences } from '@/core/wording/sentences';
import { useCramped } from '@/hooks/use-cramped';
import { t } from '@/i18n';
import { pressInWalk } from '@/walk';

interface Props {
  view: GuidanceView;
  lastSaid: string | undefined;
}

export const positionLine = ({ distance, direction }: GuidanceView): string =>
  distance ? joinPhrases([distance, direction]) : t('walk.noPosition');

/** One big distance or one clue. It is one element in both phases, so focus stays on it as they change. */
export function GuidancePanel({ view, lastSaid }: Props): ReactElement {
  const { distance, direction, cluePlace, clueText, clueIndex, clueCount, warning } = view;
  const [doubleTap] = useState(() =>
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onEnd((_, finished) => finished && pressInWalk('where')),
  );
  const cramped = useCramped();
  // Enlarged again, display sizes would break words in the middle.
  const [biggest, big] = cramped ? (['clue', 'strong'] as const) : (['display', 'clue'] as const);

  const content = clueText ? (
    // Where only a few lines show, the clue comes before its place.
    <View className={`gap-2 ${cramped ? 'flex-col-reverse' : ''}`}>
      <Text variant="strong" className="text-brand">
        {cluePlace}
      </Text>
      <Text variant={big}>{clueText}</Text>
    </View>
  ) : (
    <>
      <Text variant={distance && direction ? biggest : big} className="text-center">
        {distance ?? t('walk.noPosition')}
      </Text>
      {direction && (
        <Text variant={big} className="text-center text-brand">
          {direction}
        </Text>
      )}
    </>
  );

  return (
    <GestureRoot>
      <GestureDetector gesture={doubleTap} touchAction="pan-y">
        <View collapsable={false} testID="guidance-panel">
          <Stepper
            name={t(clueText ? 'walk.cluePanel' : 'walk.distancePanel')}
            valueText={joinSentences([warning, clueText ? `${cluePlace}. ${clueText}` : positionLine(view)])}
            index={clueIndex}
            count={clueCount}
            onNext={() => pressInWalk('next')}
            onPrevious={() => pressInWalk('previous')}
            className="gap-3"
          >
            <View className="min-h-[160px] justify-center gap-2 rounded-xl border border-line bg-card p-4">
              {content}
            </View>
            {clueText && (
              <Text variant={big} className="text-center text-brand">
                {positionLine(view)}
              </Text>
            )}
            {/* Below the clue, so that it never pushes that out of view. */}
            {warning && <Callout tone="warning">{warning}</Callout>}
            {lastSaid && <Text variant="detail">{t('walk.lastSaid', { text: lastSaid })}</Text>}
          </Stepper>
        </View>
      </GestureDetector>
    </GestureRoot>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinPhrases } from '@/core/wording/sentences';
import { hoursWords, towardWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';

interface Props {
  routeName: string;
  destination: string;
  directionName?: string;
  limitedHours?: string;
}

/** A route's badge and where it goes. */
export function RouteLine({ routeName, destination, directionName, limitedHours }: Props): ReactElement {
  const words = joinPhrases([towardWords(t, destination, directionName), hoursWords(t, limitedHours)]);
  return (
    <Inline>
      <View className="min-w-12 max-w-full items-center rounded-md bg-badge px-2">
        <Text variant="strong" className="text-on-badge">
          {routeName}
        </Text>
      </View>
      {words !== '' && <Text>{words}</Text>}
    </Inline>
  );
}

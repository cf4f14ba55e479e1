import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { RouteTimes } from '@/core/arrivals';

/** The next bus in large type, and those after it. */
export function TimesLines({ times }: { times: RouteTimes }): ReactElement {
  return (
    <>
      <Text
        variant={times.hasBuses ? 'title' : 'detail'}
        className={times.hasBuses ? 'text-xl text-brand' : ''}
      >
        {times.first}
      </Text>
      {times.rest !== '' && <Text variant="detail">{times.rest}</Text>}
    </>
  );
}

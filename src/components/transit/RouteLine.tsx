import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Inline } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

interface Props {
  routeName: string;
  destination: string;
}

/** A route's badge and where it goes. */
export function RouteLine({ routeName, destination }: Props): ReactElement {
  return (
    <Inline>
      <View className="min-w-12 max-w-full items-center rounded-md bg-badge px-2">
        <Text variant="strong" className="text-on-badge">
          {routeName}
        </Text>
      </View>
      {destination !== '' && <Text>{t('stop.toward', { destination })}</Text>}
    </Inline>
  );
}

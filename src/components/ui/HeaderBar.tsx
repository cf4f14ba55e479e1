import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, RefObject } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/i18n';

import { Control } from './Control';
import { Heading } from './Heading';
import { Icon } from './Icon';

interface Props {
  title: string;
  headingRef: RefObject<unknown>;
  onBack?: () => void;
}

/** The heading comes first in reading order, though Back is drawn before it. */
export function HeaderBar({ title, headingRef, onBack }: Props): ReactElement {
  const stacked = useLargeText();
  return (
    <View
      className={`min-h-16 bg-header p-2 ${stacked ? 'flex-col-reverse' : 'flex-row-reverse items-center'}`}
    >
      <View className={stacked ? 'px-2' : 'flex-1 px-2'}>
        <Heading level={1} focusRef={headingRef} className={`text-on-header ${stacked ? '' : 'text-xl'}`}>
          {title}
        </Heading>
      </View>
      {onBack && (
        <Control
          name={t('common.back')}
          onPress={onBack}
          className={`items-center ${stacked ? 'self-start' : ''}`}
        >
          <Icon glyph={ArrowLeft} color="on-header" size={28} />
        </Control>
      )}
    </View>
  );
}

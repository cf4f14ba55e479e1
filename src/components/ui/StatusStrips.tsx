import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { joinSentences } from '@/core/wording/sentences';
import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/i18n';
import { sampleStart } from '@/services/device/environment';
import { useConnection } from '@/stores/connection';
import { dismissNotice, useNotice } from '@/stores/notice';

import { Control } from './Control';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says under the header that the data is made up, or why the backend cannot be reached. */
export function ModeStrip(): ReactElement | null {
  const connection = useConnection();
  const text = joinSentences([
    sampleStart() && t('mode.sample'),
    connection !== 'online' && t(`mode.${connection}`),
  ]);
  return text ? (
    <View className="bg-badge px-4 py-1">
      <Text className="text-center font-strong text-sm text-on-badge">{text}</Text>
    </View>
  ) : null;
}

/** The latest result. It sits below the page, so it covers nothing. */
export function NoticeStrip({ onDismissed }: { onDismissed(): void }): ReactElement | null {
  const notice = useNotice();
  const largeText = useLargeText();
  if (!notice) return null;
  const problem = notice.tone === 'problem';
  return (
    <ScrollView
      className={`max-h-[35%] shrink-0 grow-0 border-t-2 ${problem ? 'border-badge bg-caution' : 'border-brand bg-card'}`}
    >
      <Control
        name={t('common.dismissNotice', { text: notice.text })}
        onPress={() => {
          dismissNotice();
          onDismissed();
        }}
        className="px-4 py-3"
        contentClassName="flex-row items-center gap-3"
      >
        {!largeText && <Icon glyph={problem ? TriangleAlert : CircleCheck} />}
        <Text variant="strong" className="flex-1">
          {notice.text}
        </Text>
        <Icon glyph={X} />
      </Control>
    </ScrollView>
  );
}

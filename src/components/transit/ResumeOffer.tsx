import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCachedStop } from '@/hooks/use-stop';
import { t } from '@/i18n';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { resumableWalk } from '@/stores/resumable-walk';
import { endWalk, resumeWalk } from '@/walk';

import { StartGuidanceButton } from './StartGuidanceButton';

interface Props {
  heading: FocusTarget;
  onResumed(): void;
}

/** Offers to carry on with guidance that the app's closing cut short. */
export function ResumeOffer({ heading, onResumed }: Props): ReactElement | null {
  const stop = useCachedStop(resumableWalk.use((walk) => walk?.stopId ?? ''));
  if (!stop) return null;

  function dismiss(): void {
    endWalk();
    void resumableWalk.set(null);
    moveFocus(heading);
  }

  return (
    <Card>
      <Text>{t('walk.interrupted', { name: stop.spokenName })}</Text>
      {/* Guidance speaks any warning itself when it resumes. */}
      <StartGuidanceButton
        label={t('walk.resume')}
        warnings={[]}
        onStart={() => {
          resumeWalk(stop);
          onResumed();
        }}
      />
      <Button label={t('walk.dontResume')} onPress={dismiss} />
    </Card>
  );
}

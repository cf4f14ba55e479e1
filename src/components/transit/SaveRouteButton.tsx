import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Dialog';
import { LIMITS } from '@/core/models/limits';
import type { SavedRoute } from '@/core/models/saved-route';
import type { Stop, StopRoute } from '@/core/models/stop';
import { displacedBy, findSaved, routeToSave } from '@/core/saved-routes';
import { routeWords, savedRouteWords } from '@/core/wording/stop-words';
import { t } from '@/i18n';
import { notify } from '@/stores/notice';
import { savedRoutes, saveRoute } from '@/stores/saved-routes';

export function SaveRouteButton({ stop, route }: { stop: Stop; route: StopRoute }): ReactElement {
  const entry = routeToSave(stop, route);
  const saved = savedRoutes.use((records) => findSaved(records, entry) !== undefined);
  const [displaced, setDisplaced] = useState<SavedRoute>();
  const words = routeWords(t, route);
  const label = t(saved ? 'saved.isSaved' : 'saved.save');

  async function save(replacing?: SavedRoute): Promise<void> {
    if (await saveRoute(entry, replacing))
      notify(t(saved ? 'saved.already' : 'saved.done', { route: words }));
  }

  function press(): void {
    const lowest = displacedBy(savedRoutes.get(), entry);
    if (lowest) setDisplaced(lowest);
    else void save();
  }

  return (
    <>
      <Button label={label} name={`${label} ${words}`} icon={saved ? Check : Star} onPress={press} />
      {displaced && (
        <Confirm
          title={t('saved.fullTitle')}
          message={t('saved.fullMessage', {
            limit: LIMITS.savedRoutes,
            entry: savedRouteWords(t, displaced),
          })}
          confirmLabel={t('saved.replace')}
          onConfirm={() => void save(displaced)}
          onClose={() => setDisplaced(undefined)}
        />
      )}
    </>
  );
}

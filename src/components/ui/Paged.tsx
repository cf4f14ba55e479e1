import { type ReactElement, type ReactNode, useState } from 'react';

import { t } from '@/i18n';
import { speak } from '@/stores/notice';

import { Button } from './Button';

interface Props<T> {
  items: T[];
  /** Names the list in its "Show more" button. */
  what: string;
  pageSize?: number;
  children(item: T, index: number): ReactNode;
}

/** A long list, a page at a time. A virtual list would unmount rows under a screen reader. */
export function Paged<T>({ items, what, pageSize = 20, children }: Props<T>): ReactElement {
  const [shown, setShown] = useState(pageSize);
  const all = shown >= items.length;

  function toggle(): void {
    const next = all ? pageSize : shown + pageSize;
    setShown(next);
    speak(t('common.showing', { shown: Math.min(next, items.length), total: items.length }));
  }

  // The button stays when the list is complete, so that focus is not dropped.
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > pageSize && (
        <Button label={t(all ? 'common.showFewer' : 'common.showMore', { what })} onPress={toggle} />
      )}
    </>
  );
}

import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ButtonRow, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ModerationList } from '@/hooks/use-moderation';
import { t } from '@/i18n';
import { PAGE_SIZE } from '@/queries/moderation';

interface Props<Item> extends ModerationList<Item> {
  children: (items: Item[]) => ReactNode;
}

/** One of the moderator's lists, a page at a time. */
export function QueueSection<Item>({
  name,
  heading,
  page,
  offset,
  failure,
  turnTo,
  children,
}: Props<Item>): ReactElement {
  const title = t(`moderation.${name}.title`);
  const end = offset + (page?.items.length ?? 0);
  return (
    <Section title={page ? `${title}: ${page.total}` : title} focusRef={heading}>
      {!page && !failure && <Callout>{t(`moderation.${name}.loading`)}</Callout>}
      {page?.total === 0 && <Text>{t(`moderation.${name}.none`)}</Text>}
      {page && children(page.items)}
      {page && page.items.length < page.total && (
        <ButtonRow>
          {offset > 0 && (
            <Button label={t(`moderation.${name}.previous`)} onPress={() => turnTo(offset - PAGE_SIZE)} />
          )}
          {end < page.total && <Button label={t(`moderation.${name}.next`)} onPress={() => turnTo(end)} />}
        </ButtonRow>
      )}
    </Section>
  );
}

import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';

export const Warnings = ({ warnings }: { warnings: string[] }): ReactElement[] =>
  warnings.map((warning) => (
    <Callout key={warning} tone="warning">
      {warning}
    </Callout>
  ));

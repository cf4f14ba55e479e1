import type { ReactElement } from 'react';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';

export const Warnings = ({ warnings }: { warnings: string[] }): ReactElement[] =>
  warnings.map((warning) => (
    <Callout key={warning} tone="warning">
      {warning}
    </Callout>
  ));

/** The first line of a row, where something is wrong at its stop. */
export const RowWarning = ({ children }: { children: string }): ReactElement | null =>
  children ? (
    <Text variant="strong" className="text-danger">
      {children}
    </Text>
  ) : null;

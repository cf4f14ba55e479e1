import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label?: string;
  error?: string;
  children: ReactNode;
}

/** A field's name carries its error, so that focus alone says what is wrong on every platform. */
export const fieldName = (label: string, error?: string): string => (error ? `${label}. ${error}` : label);

/** Shows a field's label and error. They are hidden from screen readers, which hear them in its name. */
export function FieldFrame({ label, error, children }: Props): ReactElement {
  return (
    <View className="gap-1">
      {label && (
        <Text aria-hidden variant="strong">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text aria-hidden variant="strong" className="text-danger">
          {error}
        </Text>
      )}
    </View>
  );
}

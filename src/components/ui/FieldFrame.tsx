import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';

import { Phrase } from './Phrase';
import { Text } from './Text';

interface Props {
  label?: string;
  error?: string;
  /** For a field that cannot be given focus: while it has an error, its label takes focus in its place. */
  labelRef?: RefObject<unknown>;
  children: ReactNode;
}

/** A field's name carries its error, so that focus alone says what is wrong on every platform. */
export const fieldName = (label: string, error?: string): string => (error ? `${label}. ${error}` : label);

/** Shows a field's label and error. They are hidden from screen readers, which hear them in its name. */
export function FieldFrame({ label, error, labelRef, children }: Props): ReactElement {
  const shownLabel = label && (
    <Text aria-hidden variant="strong">
      {label}
    </Text>
  );
  return (
    <View className="gap-1">
      {label && error && labelRef ? (
        <Phrase spoken={fieldName(label, error)} focusRef={labelRef}>
          {shownLabel}
        </Phrase>
      ) : (
        shownLabel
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

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Bound } from '@/hooks/use-form';
import { t } from '@/i18n';

import { Control } from './Control';
import { FieldFrame, fieldName } from './FieldFrame';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

const MARKS = {
  switch: [ToggleLeft, ToggleRight],
  checkbox: [Square, SquareCheck],
  radio: [Circle, CircleCheck],
} as const;

interface ChoiceProps extends Bound<boolean> {
  role: keyof typeof MARKS;
  label: string;
  detail?: string;
}

/** A switch, checkbox or radio button. The whole row is the target, and one swipe. */
export function Choice({ role, label, detail, value, error, onChange, focusRef }: ChoiceProps): ReactElement {
  const state = role === 'switch' ? t(value ? 'common.on' : 'common.off') : null;
  return (
    <FieldFrame error={error}>
      <Control
        role={role}
        name={fieldName(detail ? `${label}. ${detail}` : label, error)}
        aria-checked={value}
        onPress={() => onChange(!value)}
        focusRef={focusRef}
        className={`rounded-xl border-2 bg-card px-4 py-3 ${value ? 'border-brand' : 'border-line'}`}
      >
        <Inline>
          <Icon glyph={MARKS[role][value ? 1 : 0]} color={value ? 'brand' : 'muted'} size={28} />
          <View className="max-w-full shrink grow">
            <Text variant="strong">{label}</Text>
            {detail && <Text variant="detail">{detail}</Text>}
          </View>
          {state && <Text className="shrink-0">{state}</Text>}
        </Inline>
      </Control>
    </FieldFrame>
  );
}

interface RadioGroupProps<T> {
  label: string;
  options: { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

export function RadioGroup<T>({ label, options, value, onChange }: RadioGroupProps<T>): ReactElement {
  return (
    // A phone would flatten away a view that has only a role.
    <View collapsable={false} accessibilityRole="radiogroup" accessibilityLabel={label} className="gap-2">
      {options.map((option) => (
        <Choice
          key={option.label}
          role="radio"
          label={option.label}
          value={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

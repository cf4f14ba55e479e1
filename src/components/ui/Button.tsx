import { cva } from 'class-variance-authority';
import type { ReactElement } from 'react';

import { useLargeText } from '@/hooks/use-large-text';
import { t } from '@/i18n';

import { Control, type ControlProps } from './Control';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

const frame = cva('rounded-xl border-2 px-3 py-2', {
  variants: {
    variant: {
      primary: 'border-brand bg-brand',
      outline: 'border-brand bg-page',
      danger: 'border-danger bg-page',
    },
    size: { regular: '', large: 'min-h-16' },
  },
});

const INK = {
  primary: { color: 'on-brand', className: 'text-on-brand' },
  outline: { color: 'brand', className: 'text-brand' },
  danger: { color: 'danger', className: 'text-danger' },
} as const;

interface Props extends Pick<ControlProps, 'hint' | 'onPress' | 'focusRef' | 'className' | 'aria-expanded'> {
  label: string;
  /** Tells apart buttons that share a label. It starts with the label, for voice control. */
  name?: string;
  icon?: Glyph;
  variant?: keyof typeof INK;
  size?: 'regular' | 'large';
  /** A busy button stays enabled, because disabling it would drop focus. */
  busy?: boolean;
}

export function Button(props: Props): ReactElement {
  const {
    label,
    name = label,
    icon,
    variant = 'outline',
    size = 'regular',
    busy,
    className,
    ...rest
  } = props;
  const ink = INK[variant];
  const largeText = useLargeText();
  return (
    <Control
      name={name}
      aria-busy={busy || undefined}
      className={frame({ variant, size, className })}
      contentClassName="flex-row items-center justify-center gap-2"
      {...rest}
    >
      {icon && !largeText && <Icon glyph={icon} color={ink.color} />}
      <Text
        variant={size === 'large' && !largeText ? 'title' : 'strong'}
        className={`text-center ${ink.className}`}
      >
        {busy ? t('common.working') : label}
      </Text>
    </Control>
  );
}

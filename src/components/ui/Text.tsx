import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { twMerge } from 'tailwind-merge';

const textStyle = cva('max-w-full shrink', {
  variants: {
    variant: {
      body: 'font-regular text-base text-ink',
      strong: 'font-strong text-base text-ink',
      detail: 'font-regular text-sm text-muted',
      title: 'font-strong text-lg text-ink',
      clue: 'font-strong text-2xl text-ink',
      display: 'font-strong text-5xl text-ink',
    },
  },
  defaultVariants: { variant: 'body' },
});

interface Props
  extends Omit<TextProps, 'allowFontScaling' | 'numberOfLines'>, VariantProps<typeof textStyle> {
  children: ReactNode;
  ref?: Ref<NativeText>;
}

/** All text scales and wraps: the props that would stop it are left out. */
export function Text({ variant, className, ...props }: Props): ReactElement {
  return <NativeText className={twMerge(textStyle({ variant }), className)} {...props} />;
}

import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { useTapGuard } from './use-tap-guard';

interface Props extends Pick<PressableProps, 'style' | 'className' | 'testID' | 'children'> {
  onPress(): void;
}

/** A shortcut for sighted touch, such as a map marker. The same action must also exist as a named control. */
export function TapArea({ onPress, ...props }: Props): ReactElement {
  return <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={useTapGuard(onPress)} {...props} />;
}

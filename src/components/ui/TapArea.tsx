import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

type Props = Pick<PressableProps, 'onPress' | 'style' | 'className' | 'testID' | 'children'>;

/** A shortcut for sighted touch, such as a map marker. The same action must also exist as a named control. */
export function TapArea(props: Props): ReactElement {
  return <Pressable accessible={false} aria-hidden tabIndex={-1} {...props} />;
}

import { type ReactElement, type ReactNode, type RefObject, use, useRef } from 'react';
import { Platform, Pressable, type PressableProps, View } from 'react-native';
import { twMerge } from 'tailwind-merge';

import { useSettings } from '@/stores/settings';

import { notePress, OwnerContext } from './last-pressed';
import { useTapGuard } from './use-tap-guard';

export interface ControlAction {
  label: string;
  run(): void;
}

export interface ControlProps extends Pick<
  PressableProps,
  'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy'
> {
  /** What a screen reader says. It replaces the content, so it must tell all that the content shows. */
  name: string;
  role?: 'button' | 'switch' | 'checkbox' | 'radio' | 'tab';
  hint?: string;
  /** Shortcuts in a phone screen reader's actions menu. Each must also exist as a control. */
  actions?: ControlAction[];
  onPress(): void;
  focusRef?: RefObject<unknown>;
  className?: string;
  contentClassName?: string;
  children: ReactNode;
}

/** Everything that can be pressed: named, one swipe, and at least 48 points each way. */
export function Control(props: ControlProps): ReactElement {
  const {
    name,
    role = 'button',
    hint,
    actions,
    onPress,
    focusRef,
    className,
    contentClassName,
    children,
    ...state
  } = props;
  const ownRef = useRef<View>(null);
  const ref = focusRef ?? ownRef;
  const owner = use(OwnerContext);
  const hinted = useSettings((settings) => settings.verbosity === 'full');

  function press(): void {
    notePress(ref, owner);
    onPress();
  }
  const guardedPress = useTapGuard(press, name);

  const web = Platform.OS === 'web' && {
    // react-native-web gives the space bar to buttons only.
    onKeyDown(event: KeyboardEvent): void {
      if (role === 'button' || event.key !== ' ') return;
      event.preventDefault();
      press();
    },
    // The second half of a double click must not take focus from where the first half sent it.
    onMouseDown(event: MouseEvent): void {
      if (event.detail > 1) event.preventDefault();
    },
  };

  return (
    <Pressable
      ref={ref as RefObject<View>}
      accessibilityRole={role}
      accessibilityLabel={name}
      accessibilityHint={hinted ? hint : undefined}
      // iOS reads an action's name, and Android its label.
      accessibilityActions={actions?.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((a) => a.label === nativeEvent.actionName)?.run()
      }
      onPress={guardedPress}
      className={twMerge('min-h-12 min-w-12 max-w-full justify-center active:opacity-70', className)}
      {...state}
      {...(web as object)}
    >
      <View aria-hidden className={contentClassName}>
        {children}
      </View>
    </Pressable>
  );
}

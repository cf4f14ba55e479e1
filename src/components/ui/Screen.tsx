import { useFocusEffect, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEscapeKey } from '@/hooks/use-escape-key';
import { type FocusTarget, moveFocus } from '@/services/focus';
import { dismissOldNotice } from '@/stores/notice';

import { HeaderBar } from './HeaderBar';
import { lastPressedOn, OwnerContext } from './last-pressed';
import { ModeStrip, NoticeStrip } from './StatusStrips';

const COLUMN = 'w-full max-w-[720px] self-center';

interface Props {
  title: string;
  /** For moving focus back to the top, as after deleting the last row. */
  headingRef?: RefObject<unknown>;
  /** Controls that stay in one place at the foot of a screen that has no tab bar. */
  dock?: ReactNode;
  /** For a screen whose own controls are the way back. */
  noBackButton?: boolean;
  children: ReactNode;
}

/** Every screen: a heading that takes focus on arrival, a page that scrolls, and a way back. */
export function Screen({ title, headingRef, dock, noBackButton, children }: Props): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const focused = useIsFocused();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const ownHeading = useRef(null);
  const heading = headingRef ?? ownHeading;
  const returnTo = useRef<FocusTarget>(null);
  const goBack = navigation.getState()?.routes[0]?.key === key ? undefined : navigation.goBack;

  useFocusEffect(
    useCallback(() => {
      moveFocus(returnTo.current, heading);
      return () => {
        returnTo.current = lastPressedOn(heading);
        dismissOldNotice();
      };
    }, [heading]),
  );
  useEscapeKey(focused ? goBack : undefined);

  return (
    <OwnerContext value={heading}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
        <View className="bg-header" style={{ height: top }} />
        <View
          aria-hidden={!focused}
          onAccessibilityEscape={goBack}
          className="flex-1"
          style={{ marginLeft: left, marginRight: right, marginBottom: dock ? bottom : 0 }}
        >
          {/* The header scrolls too: at the largest text a long name is a screen tall. */}
          <ScrollView className="flex-1" keyboardShouldPersistTaps="handled">
            <HeaderBar title={title} headingRef={heading} onBack={noBackButton ? undefined : goBack} />
            <ModeStrip />
            <View className={`gap-3 p-4 ${COLUMN}`}>{children}</View>
          </ScrollView>
          {focused && <NoticeStrip onDismissed={() => moveFocus(heading)} />}
          {dock && (
            <ScrollView className="max-h-[55%] shrink-0 grow-0 border-t border-line bg-card">
              <View className={`gap-2 p-3 ${COLUMN}`}>{dock}</View>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </OwnerContext>
  );
}

import { useFocusEffect, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCramped } from '@/hooks/use-cramped';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { type FocusTarget, moveFocus } from '@/services/device/focus';
import { dismissOldNotice } from '@/stores/notice';

import { HeaderBar } from './HeaderBar';
import { lastPressedOn, OwnerContext } from './last-pressed';
import { ModeStrip, NoticeStrip } from './StatusStrips';

const COLUMN = 'w-full max-w-[720px] self-center';

interface Props {
  title: string;
  /** For moving focus back to the top, as after deleting the last row. */
  headingRef?: RefObject<unknown>;
  /** Controls that stay in one place at the foot, or sideways at the side, of a screen with no tab bar. */
  dock?: ReactNode;
  /** Each time this changes, the top of the content is scrolled into view. */
  revealOn?: string;
  /** For a screen whose own controls are the way back. */
  noBackButton?: boolean;
  /** For a screen whose main control must be a swipe or two from its heading. */
  noModeStrip?: boolean;
  children: ReactNode;
}

/** Every screen: a heading that takes focus on arrival, a page that scrolls, and a way back. */
export function Screen({
  title,
  headingRef,
  dock,
  revealOn,
  noBackButton,
  noModeStrip,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { key } = useRoute();
  const focused = useIsFocused();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const ownHeading = useRef(null);
  const heading = headingRef ?? ownHeading;
  const returnTo = useRef<FocusTarget>(null);
  const page = useRef<ScrollView>(null);
  const [contentTop, setContentTop] = useState(0);
  const cramped = useCramped();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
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
  useEffect(() => {
    // On a cramped screen the header alone can fill the page.
    if (revealOn) page.current?.scrollTo({ y: cramped ? contentTop : 0, animated: false });
  }, [revealOn, cramped, contentTop]);

  return (
    <OwnerContext value={heading}>
      {/* A browser keeps other tabs drawn underneath, where the Tab key would reach them. */}
      <KeyboardAvoidingView behavior="padding" className={`flex-1 bg-page ${focused ? '' : 'web:invisible'}`}>
        <View className="bg-header" style={{ height: top }} />
        <View
          aria-hidden={!focused}
          // A phone would flatten this view away, and the escape gesture with it.
          collapsable={false}
          onAccessibilityEscape={goBack}
          className={`flex-1 ${sideways ? 'flex-row' : ''}`}
          style={{ marginLeft: left, marginRight: right, marginBottom: dock ? bottom : 0 }}
        >
          <View className="flex-1">
            {/* The header scrolls too: at the largest text a long name is a screen tall. */}
            <ScrollView ref={page} className="flex-1" keyboardShouldPersistTaps="handled">
              <HeaderBar title={title} headingRef={heading} onBack={noBackButton ? undefined : goBack} />
              {!noModeStrip && <ModeStrip />}
              <View
                className={`gap-3 p-4 ${COLUMN}`}
                onLayout={revealOn ? ({ nativeEvent }) => setContentTop(nativeEvent.layout.y) : undefined}
              >
                {children}
              </View>
            </ScrollView>
            {focused && <NoticeStrip onDismissed={() => moveFocus(heading)} />}
          </View>
          {dock && (
            <ScrollView
              className={`shrink-0 grow-0 border-line bg-card ${sideways ? 'w-[48%] max-w-[420px] border-l' : 'max-h-[55%] border-t'}`}
            >
              <View className={`gap-2 p-3 ${COLUMN}`}>{dock}</View>
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </OwnerContext>
  );
}

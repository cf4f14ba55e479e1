import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/i18n';
import { moveFocus, restoreFocus } from '@/services/device/focus';

import { Button } from './Button';
import { Heading } from './Heading';
import { lastPressedOn, OwnerContext } from './last-pressed';
import { Text } from './Text';

interface DialogProps {
  title: string;
  /** The label of the button that closes it with nothing done. */
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown while it is mounted. It takes focus, keeps it, and gives it back to the control that opened it. */
export function Dialog({
  title,
  closeLabel = t('common.cancel'),
  onClose,
  children,
}: DialogProps): ReactElement {
  const heading = useRef(null);
  const screen = use(OwnerContext);
  const [opener] = useState(() => lastPressedOn(screen));
  const { top, bottom, left, right } = useSafeAreaInsets();

  useEffect(() => {
    moveFocus(heading);
    return () => restoreFocus(opener);
  }, [opener]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-black/70">
        <ScrollView
          style={{ marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }}
          contentContainerClassName="grow justify-center p-3"
          keyboardShouldPersistTaps="handled"
        >
          <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            className="w-full max-w-[560px] gap-4 self-center rounded-xl border border-edge bg-page p-4"
          >
            <Heading focusRef={heading}>{title}</Heading>
            {/* Presses in here are not the screen's, so Back still returns to the opener. */}
            <OwnerContext value={undefined}>
              {children}
              <Button label={closeLabel} onPress={onClose} />
            </OwnerContext>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm(): void;
}

export function Confirm({
  message,
  confirmLabel,
  destructive,
  onConfirm,
  ...dialog
}: ConfirmProps): ReactElement {
  return (
    <Dialog {...dialog}>
      <Text>{message}</Text>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => {
          dialog.onClose();
          onConfirm();
        }}
      />
    </Dialog>
  );
}

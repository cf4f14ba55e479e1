import { type ReactElement, type RefObject, use, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import type { Bound } from '@/hooks/use-form';

import { FieldFrame, fieldName } from './FieldFrame';
import { notePress, OwnerContext } from './last-pressed';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill for each kind of text. */
const KINDS = {
  search: { ...AS_TYPED, enterKeyHint: 'search' },
  email: { ...AS_TYPED, inputMode: 'email', autoComplete: 'email' },
  password: { ...AS_TYPED, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...AS_TYPED, secureTextEntry: true, autoComplete: 'new-password' },
  name: { autoCapitalize: 'words', autoComplete: 'name' },
  // A number pad has no letters for "30 ft".
  distance: { ...AS_TYPED, keyboardType: 'numbers-and-punctuation' },
  sentences: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

interface Props extends Bound<string> {
  label: string;
  kind: keyof typeof KINDS;
  onSubmit?(): void;
}

export function Field({ label, kind, value, error, onChange, onSubmit, focusRef }: Props): ReactElement {
  const ownRef = useRef<TextInput>(null);
  const ref = focusRef ?? ownRef;
  const owner = use(OwnerContext);
  return (
    <FieldFrame label={label} error={error}>
      <TextInput
        ref={ref as RefObject<TextInput>}
        accessibilityLabel={fieldName(label, error)}
        value={value}
        onChangeText={onChange}
        // On a phone, Enter puts the keyboard away. In a browser the same blur would lose the user's place.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        onSubmitEditing={() => {
          notePress(ref, owner);
          onSubmit?.();
        }}
        className={`rounded-xl border-2 bg-page p-3 font-regular text-base text-ink ${
          error ? 'border-danger' : 'border-edge'
        } ${kind === 'sentences' ? 'min-h-[7rem]' : 'min-h-12'}`}
        {...KINDS[kind]}
      />
    </FieldFrame>
  );
}

import { Picker } from '@react-native-picker/picker';
import type { ReactElement, RefObject } from 'react';
import { Platform, View } from 'react-native';

import type { Bound } from '@/hooks/use-form';
import { useTextScale } from '@/hooks/use-large-text';

import { FieldFrame, fieldName } from './FieldFrame';
import { usePalette } from './use-palette';

const TEXT_SIZE = 18;
/** A picker's line cannot wrap, so past this its longest choice would be cut off. */
const MOST_SCALE = 1.7;

interface Props extends Bound<string> {
  label: string;
  options: { value: string; label: string }[];
}

/** The platform's own picker. It takes no classes, so it is styled from the palette. */
export function Select({ label, options, value, error, onChange, focusRef }: Props): ReactElement {
  const { ink, page } = usePalette();
  const text = {
    color: ink,
    fontFamily: 'Atkinson-Regular',
    fontSize: TEXT_SIZE * Math.min(useTextScale(), MOST_SCALE),
  };
  // Only the browser's picker is itself a view that can take focus.
  const [pickerRef, labelRef] = Platform.OS === 'web' ? [focusRef, undefined] : [undefined, focusRef];
  return (
    <FieldFrame label={label} error={error} labelRef={labelRef}>
      <View className={`rounded-xl border-2 px-2 ${error ? 'border-danger' : 'border-edge'}`}>
        <Picker
          ref={pickerRef as RefObject<Picker<string>>}
          accessibilityLabel={fieldName(label, error)}
          prompt={label}
          selectedValue={value}
          onValueChange={(picked) => onChange(picked)}
          dropdownIconColor={ink}
          itemStyle={text}
          style={{ ...text, minHeight: 52, backgroundColor: page }}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

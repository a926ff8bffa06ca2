import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentProps, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useAppTheme } from '../../theme/useAppTheme';
import { IsInSheetContext } from './sheetContext';

export interface BaseTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An unstyled text input that stays above the keyboard inside a `Sheet` too. */
export function BaseTextInput(props: BaseTextInputProps): ReactElement {
  const { colorScheme } = useAppTheme();

  return use(IsInSheetContext) ? (
    <BottomSheetTextInput
      keyboardAppearance={colorScheme}
      {...(props as ComponentProps<typeof BottomSheetTextInput>)}
    />
  ) : (
    <TextInput keyboardAppearance={colorScheme} {...props} />
  );
}

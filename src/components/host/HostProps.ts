import type { ReactNode, Ref } from 'react';
import type {
  GestureResponderEvent,
  StyleProp,
  TextInput,
  TextInputProps,
  TextStyle,
  ViewProps,
  ViewStyle,
} from 'react-native';

// React Native's View, Text and Pressable each unpack dozens of props that this app never passes, and a screen
// has hundreds of them. The parts in this folder take only what is listed here, straight to the platform's element.

/** TypeScript lets any unknown prop with a hyphen through, and a box would drop these in silence. */
type NoAria = Partial<Record<Extract<keyof ViewProps, `aria-${string}`>, never>>;

export interface BoxProps
  extends
    Pick<ViewProps, 'style' | 'children' | 'testID' | 'role' | 'accessible' | 'accessibilityLabel'>,
    NoAria {
  onTouchStart?: () => void;
}

export interface HostTextProps {
  /** Text only: one `Text` cannot hold another. */
  children?: string | null | false | (string | null | false | undefined)[];
  style?: StyleProp<TextStyle>;
  role?: 'heading' | 'alert' | 'status';
  selectable?: boolean;
  'aria-label'?: string;
  'aria-live'?: 'polite';
  'aria-hidden'?: boolean;
  testID?: string;
}

export interface HostButtonProps {
  label: string;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
  'aria-expanded'?: boolean;
  disabled?: boolean;
  onPressIn?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export interface InputProps extends Pick<
  TextInputProps,
  | 'value'
  | 'onChangeText'
  | 'placeholder'
  | 'placeholderTextColor'
  | 'multiline'
  | 'inputMode'
  | 'enterKeyHint'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'allowFontScaling'
  | 'cursorColor'
  | 'style'
  | 'role'
  | 'aria-label'
  | 'testID'
> {
  /** Only a browser takes these two. */
  dir?: 'ltr' | 'rtl';
  'aria-invalid'?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export type PressListener = (event: GestureResponderEvent) => void;

export const PRESSED_OPACITY = 0.6;

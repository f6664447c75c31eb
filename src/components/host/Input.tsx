import type { ComponentType } from 'react';
import { TextInput } from 'react-native';
import type { InputProps } from './HostProps';

export const Input = TextInput as ComponentType<InputProps>;

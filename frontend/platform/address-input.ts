import type { TextInput, TextInputProps } from 'react-native';

/** What a box for an e-mail address needs beyond its kind. A phone needs nothing. */
export const addressInput: {
  props: Pick<TextInputProps, 'inputMode'>;
  prepare?: (box: TextInput | null) => void;
} = {
  props: {},
};

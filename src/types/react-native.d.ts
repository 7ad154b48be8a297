import 'react-native';

declare module 'react-native' {
  interface TextProps {
    /** A heading's level. Browsers read it; phones have one level. */
    'aria-level'?: number;
  }
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/**
 * Every screen with its params, as `navigation/types.ts` registers them with React Navigation. The param `secret` is
 * the part of a link after `#`.
 */
export type Screens = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenName = keyof Screens;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<Screens, Name>;

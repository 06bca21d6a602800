import { Keyboard, type KeyboardEvent } from 'react-native';
import { create } from 'zustand';

/** The height that an open keyboard leaves for the app, and Infinity while there is none. */
export const useKeyboardRoom = create<number>(() => Infinity);

const opened = ({ endCoordinates }: KeyboardEvent): void => useKeyboardRoom.setState(endCoordinates.screenY);
const closed = (): void => useKeyboardRoom.setState(Infinity);

// Only iOS tells beforehand.
Keyboard.addListener('keyboardWillShow', opened);
Keyboard.addListener('keyboardDidShow', opened);
Keyboard.addListener('keyboardWillHide', closed);
Keyboard.addListener('keyboardDidHide', closed);

import { create } from 'zustand';

/** More than a browser's own bars take when they slide in. */
const LOWEST_KEYBOARD = 150;

export const useKeyboardRoom = create<number>(() => Infinity);

let whole = { width: window.innerWidth, height: window.innerHeight };

// A browser tells of its keyboard only by shortening the window while a field has the focus. Losing the focus changes
// nothing, or a button would move away under the finger that presses it.
window.addEventListener('resize', () => {
  const { innerWidth: width, innerHeight: height } = window;
  const typing = document.activeElement?.matches('input, textarea');
  if (!typing || width !== whole.width || height > whole.height) whole = { width, height };
  useKeyboardRoom.setState(whole.height - height > LOWEST_KEYBOARD ? height : Infinity);
});

import { type ReactNode, type Ref, use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { ScrollToContext } from '@/components/shared/page-frame';

/** A form focuses its first wrong field. One that takes no typing is scrolled into view instead. */
export function FieldAnchor({
  ref,
  children,
}: {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}): ReactNode {
  const scrollTo = use(ScrollToContext);
  const box = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => box.current && scrollTo?.(box.current) }), [scrollTo]);
  return <View ref={box}>{children}</View>;
}

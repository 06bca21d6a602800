import type { ReactNode } from 'react';

import { Picture } from '@/components/common';
import { usePrivatePicture } from '@/hooks/pictures';

export function Photo({
  url,
  size,
  label,
}: {
  url: string | undefined;
  size: number;
  label?: string;
}): ReactNode {
  return <Picture uri={usePrivatePicture(url)} icon="person" size={size} label={label} />;
}

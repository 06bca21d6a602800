import { useWindowDimensions } from 'react-native';

export interface Layout {
  phone: boolean;
  desktop: boolean;
  /** How many listing cards fit side by side. */
  columns: 1 | 2 | 3;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return {
    phone: width < 768,
    desktop: width > 1024,
    columns: width >= 1200 ? 3 : width >= 900 ? 2 : 1,
  };
}

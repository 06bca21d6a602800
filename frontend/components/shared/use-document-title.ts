import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** The navigation container turns the focused screen's title into the browser tab's. */
export function useDocumentTitle(title: string): void {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}

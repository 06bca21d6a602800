import { QueryClientProvider } from '@tanstack/react-query';
import { render, waitFor } from '@testing-library/react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { DialogHost, ToastHost } from '@/components/shared';
import { queryClient } from '@/api/query-cache';
import { navigationRef } from '@/routing/actions';

const Stack = createNativeStackNavigator();

const renderWithHosts = (content: ReactElement) =>
  render(
    <QueryClientProvider client={queryClient}>
      {content}
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>,
  );

/** One component, alone on a screen. */
export const renderPart = (part: ReactElement) =>
  renderWithHosts(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Part">{() => part}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );

/** The whole app, as a link to the path would open it. */
export async function renderApp(path = '/') {
  const { Navigator } = await import('@/navigation/Navigator');
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(`combatsports:/${path}` as never);
  const view = renderWithHosts(<Navigator onReady={() => undefined} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return view;
}

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useQueryClient} from '@tanstack/react-query';
import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';

import {CrashGuard} from '@/components/ui/CrashGuard';
import {DialogHost} from '@/components/ui/DialogHost';
import {Layer} from '@/components/ui/Layer';
import {catchUpReads} from '@/hooks/useRead';
import {useIsSheetOpen} from '@/hooks/useSheetStack';
import {useDirection} from '@/hooks/useWords';
import {useDialog} from '@/store/dialog';
import {colors} from '@/theme/colors';
import type {Routes} from './routes';

const Stack = createNativeStackNavigator();

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent.DEFAULT,
    background: colors.ground,
    border: colors.border,
    text: colors.ink,
  },
};

/** A stack of screens that starts on the first, with the sheets and dialogs that open over them. */
export function RouteStack({routes}: {routes: Routes}): ReactNode {
  const queries = useQueryClient();
  const isSheetOpen = useIsSheetOpen();
  const isAsking = useDialog(({asked}) => asked.length > 0);
  return (
    <NavigationContainer
      theme={THEME}
      direction={useDirection()}
      onStateChange={() => catchUpReads(queries)}>
      {/* A view of its own keeps the dialog, which has a z-index, under the toasts. */}
      <View collapsable={false} className="flex-1">
        <Layer covered={isAsking} className="flex-1">
          <BottomSheetModalProvider>
            <Layer covered={isSheetOpen} className="flex-1">
              <Stack.Navigator
                screenOptions={{headerShown: false}}
                screenLayout={({children}) => (
                  <CrashGuard>{children}</CrashGuard>
                )}>
                {Object.entries(routes).map(([name, {component, options}]) => (
                  <Stack.Screen
                    key={name}
                    name={name}
                    component={component as ComponentType}
                    options={options}
                  />
                ))}
              </Stack.Navigator>
            </Layer>
          </BottomSheetModalProvider>
        </Layer>
        <DialogHost />
      </View>
    </NavigationContainer>
  );
}

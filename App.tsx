import './global.css';

import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {CrashGuard} from '@/components/ui/CrashGuard';
import {Directed} from '@/components/ui/Directed';
import {ToastHost} from '@/components/ui/ToastHost';
import {ServicesContext} from '@/hooks/useServices';
import {useDirection} from '@/hooks/useWords';
import {SessionRoutes} from '@/navigation/SessionRoutes';
import {queryClient} from '@/providers/queryClient';
import {StartUpGate} from '@/providers/StartUpGate';
import type {Services} from '@/services';

export function App({services}: {services: Services}): ReactNode {
  const direction = useDirection();
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="dark-content" />
            <Directed direction={direction} className="flex-1 bg-ground">
              <CrashGuard>
                <StartUpGate>
                  <SessionRoutes />
                </StartUpGate>
              </CrashGuard>
              <ToastHost />
            </Directed>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

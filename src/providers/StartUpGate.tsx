import {useQuery} from '@tanstack/react-query';
import type {PropsWithChildren, ReactNode} from 'react';

import {messageFor} from '@i18n/refusal';
import {FailurePage} from '@/components/ui/FailurePage';
import {Splash} from '@/components/ui/Splash';
import {useServices} from '@/hooks/useServices';
import {startUp} from '@/store/startUp';

/** Holds the app back until the phone's settings and session are read. */
export function StartUpGate({children}: PropsWithChildren): ReactNode {
  const services = useServices();
  const {isSuccess, error, refetch} = useQuery({
    queryKey: ['startUp'],
    queryFn: () => startUp(services).then(() => true),
    // Android can mount the app again with its JavaScript still alive, and starting twice would reset the language.
    gcTime: Infinity,
  });

  if (error)
    return (
      <FailurePage
        message={messageFor(error, 'problems.cannotOpenBooks')}
        onRetry={refetch}
      />
    );
  return isSuccess ? children : <Splash />;
}

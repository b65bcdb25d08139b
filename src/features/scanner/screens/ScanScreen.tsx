import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {PAPER_SIZES} from '@/components/photos/keepPhoto';
import {PhotoSources} from '@/components/photos/PhotoSources';
import {useFormPhoto} from '@/components/photos/useFormPhoto';
import {LoadedScreen, Screen} from '@/components/ui/Screen';
import {Sheet} from '@/components/ui/Sheet';
import {Text} from '@/components/ui/Text';
import {listWallets} from '@/data/wallets';
import {useRead} from '@/hooks/useRead';
import {useWords} from '@/hooks/useWords';
import {FramedPaper} from '../components/FramedPaper';
import {ScanReview} from '../components/ScanReview';

/** From a photo of a paper to an entry that keeps it. */
export function ScanScreen(): ReactNode {
  const t = useWords();
  const [storagePath, setStoragePath] = useFormPhoto();
  const [retaking, setRetaking] = useState(false);
  const reading = useRead(['wallets'], listWallets);

  function take(kept: string): void {
    setStoragePath(kept);
    setRetaking(false);
  }

  const sources = <PhotoSources sizes={PAPER_SIZES} onKept={take} />;
  if (storagePath === null)
    return (
      <Screen title={t('home.scan')} footer={sources}>
        <View className="grow items-center justify-center gap-2 rounded-3xl bg-ink p-5">
          <FramedPaper />
          <Text size="heading" tone="white" className="mt-2 text-center">
            {t('scanner.startTitle')}
          </Text>
          <Text size="label" tone="faint" className="text-center">
            {t('scanner.startBody')}
          </Text>
        </View>
      </Screen>
    );

  return (
    <>
      <LoadedScreen reading={reading}>
        {wallets => (
          <ScanReview
            storagePath={storagePath}
            wallets={wallets}
            onRetake={() => setRetaking(true)}
          />
        )}
      </LoadedScreen>
      {retaking && (
        <Sheet title={t('photos.retake')} onClose={() => setRetaking(false)}>
          {sources}
        </Sheet>
      )}
    </>
  );
}

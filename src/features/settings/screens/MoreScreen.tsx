import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Monitor from 'lucide-react-native/icons/monitor';
import Printer from 'lucide-react-native/icons/printer';
import Store from 'lucide-react-native/icons/store';
import UsersRound from 'lucide-react-native/icons/users-round';
import {useState, type ReactNode} from 'react';

import {LANGUAGE_NAMES} from '@domain/languages';
import {ShopLogo} from '@/components/photos/ShopLogo';
import {LeaveShopRow} from '@/components/staff/LeaveShopRow';
import {useBackupSummary} from '@/components/sync/useBackupSummary';
import {RowGroup} from '@/components/ui/Card';
import {FigureRow} from '@/components/ui/FigureRow';
import {LanguageSheet} from '@/components/ui/LanguageSheet';
import {MenuRow} from '@/components/ui/MenuRow';
import {Screen} from '@/components/ui/Screen';
import {Text} from '@/components/ui/Text';
import {useCan, useOpenShop} from '@/hooks/useBooks';
import {useSignOut} from '@/hooks/useSignOut';
import {useLanguage, useWords} from '@/hooks/useWords';
import {useSettings} from '@/store/settings';

export function MoreScreen(): ReactNode {
  const t = useWords();
  const can = useCan();
  const backup = useBackupSummary();
  const language = useLanguage();
  const {navigate} = useNavigation();
  const {shop, member, format} = useOpenShop();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const phone = format.phone(member.phone);
  const signingOut = useSignOut();

  return (
    <Screen root title={t('tabs.more')}>
      <RowGroup>
        <FigureRow
          before={<ShopLogo shop={shop} />}
          title={shop.name}
          detail={shop.address}>
          <Text size="caption" tone="muted">
            {format.phone(shop.phone)}
          </Text>
        </FigureRow>
        {can('manageShop') && (
          <MenuRow
            icon={Store}
            label={t('shop.details')}
            onPress={() => navigate('ShopDetails')}
          />
        )}
        {can('manageStaff') && (
          <MenuRow
            icon={UsersRound}
            label={t('settings.staff')}
            onPress={() => navigate('Staff')}
          />
        )}
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon={backup.icon}
          label={t('sync.backup')}
          detail={backup.sentence}
          onPress={() => navigate('Backup')}
        />
        <MenuRow
          icon={Monitor}
          label={t('settings.linkDesktop')}
          onPress={() => navigate('LinkDesktop')}
        />
        <MenuRow
          icon={Printer}
          label={t('settings.printer')}
          onPress={() => navigate('Printer')}
        />
      </RowGroup>
      <RowGroup>
        <MenuRow
          icon={Languages}
          label={t('common.language')}
          detail={LANGUAGE_NAMES[language]}
          onPress={() => setChoosingLanguage(true)}
        />
        <MenuRow
          icon={Info}
          label={t('settings.about')}
          onPress={() => navigate('About')}
        />
      </RowGroup>
      <RowGroup>
        {member.role === 'staff' && <LeaveShopRow />}
        <MenuRow
          danger
          icon={LogOut}
          label={t('settings.signOut')}
          detail={phone}
          onPress={signingOut.run}
        />
      </RowGroup>
      {choosingLanguage && (
        <LanguageSheet
          title={t('common.language')}
          language={language}
          onPick={chosen => useSettings.setState({language: chosen})}
          onClose={() => setChoosingLanguage(false)}
        />
      )}
    </Screen>
  );
}

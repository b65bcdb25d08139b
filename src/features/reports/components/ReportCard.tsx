import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {Period} from '@domain/days';
import type {ReportName} from '@domain/reports';
import {Card} from '@/components/ui/Card';
import {Icon} from '@/components/ui/Icon';
import {Loaded} from '@/components/ui/Loaded';
import {Text} from '@/components/ui/Text';
import {REPORTS} from '../reports';
import {useReport} from '../useReport';
import {LeadFigures} from './LeadFigures';
import {ReportChart} from './ReportChart';

/** A report at a glance. It opens the whole. */
export function ReportCard({
  name,
  period,
}: {
  name: ReportName;
  period: Period;
}): ReactNode {
  const navigation = useNavigation();
  const {route, icon} = REPORTS[name];
  return (
    <Loaded reading={useReport(name, period)}>
      {({title, figures, charts: [chart], empty}) => (
        <Card
          className="gap-3"
          onPress={() => navigation.navigate(route, period)}>
          <View className="flex-row items-center gap-2.5">
            <Icon glyph={icon} tone="accent" />
            <Text size="heading" className="flex-1">
              {title}
            </Text>
            <Icon glyph={ChevronRight} tone="muted" directional />
          </View>
          {empty ? (
            <Text tone="muted">{empty.title}</Text>
          ) : (
            <LeadFigures figures={figures} />
          )}
          {chart && <ReportChart chart={chart} />}
        </Card>
      )}
    </Loaded>
  );
}

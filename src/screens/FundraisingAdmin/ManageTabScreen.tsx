import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Target from 'lucide-react-native/icons/target';
import {useState, type ComponentProps} from 'react';
import {fundraisingRoutes, type Fundraising} from '../../../domain/api/fundraising';
import {IconButton} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {MenuSheet} from '../../components/Sheet';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useAppNavigation} from '../../navigation/types';

function FundraisingMenu({event: {id: eventId, title}}: Pick<Fundraising, 'event'>) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const csvExport = useShareDownload(
    fundraisingRoutes.exportContributions,
    {params: {id: eventId}},
    `${title} fundraising.csv`,
  );
  return (
    <>
      <IconButton icon={Ellipsis} label="Fundraising options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title="Fundraising"
          onClose={() => setIsOpen(false)}
          items={[
            {
              icon: Target,
              title: 'Goal and gift settings',
              onPress: () => navigation.navigate('FundraisingSettings', {eventId}),
            },
            {
              icon: Download,
              title: 'Export as a spreadsheet',
              subtitle: 'Gifts, auction and raffle payments',
              onPress: csvExport.run,
            },
            {
              icon: Eye,
              title: 'See what guests see',
              onPress: () => navigation.navigate('Fundraising', {eventId}),
            },
          ]}
        />
      )}
    </>
  );
}

export function ManageTabScreen({
  event,
  ...screenProps
}: Pick<Fundraising, 'event'> & Pick<ComponentProps<typeof Screen>, 'layout' | 'footer' | 'children'>) {
  return (
    <Screen
      title="Fundraising"
      layout="fill"
      headerRight={<FundraisingMenu event={event} />}
      {...screenProps}
    />
  );
}

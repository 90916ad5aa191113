import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {Abstract} from '../../../domain/api/callForPapers';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {useAppNavigation} from '../../navigation/types';
import {ABSTRACT_STATUS_CHIPS} from './abstractChips';

export function OwnAbstractCard({abstract, subtitle}: {abstract: Abstract; subtitle: string}) {
  const navigation = useAppNavigation();
  return (
    <Card
      variant="outlined"
      onPress={() =>
        navigation.navigate('AbstractEditor', {eventId: abstract.eventId, abstractId: abstract.id})
      }>
      <Row>
        <Column gap="xxs" align="flex-start" grow>
          <AppText variant="bodyBold">{abstract.title}</AppText>
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {subtitle.replace(/\s+/g, ' ')}
          </AppText>
          <Chip {...ABSTRACT_STATUS_CHIPS[abstract.status]} />
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </Card>
  );
}

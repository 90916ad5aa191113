import {StyleSheet} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {AppText} from '../../components/AppText';
import {Card, Section} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {sizes, spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import type {EventTool} from './types';

export function SecondaryToolGrid({event, tools}: {event: EventDetail; tools: readonly EventTool[]}) {
  const navigation = useAppNavigation();
  return (
    <Section title="More tools">
      <Row wrap gap="xs" align="stretch">
        {tools.map(({title, icon, openScreen}) => (
          <Card key={title} style={styles.tile} onPress={() => openScreen(navigation, event)}>
            <Icon icon={icon} size={18} color="textAccent" />
            <AppText variant="label" grow>
              {title}
            </AppText>
          </Card>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
});

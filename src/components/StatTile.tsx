import {StyleSheet} from 'react-native';
import {spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Card} from './Card';
import {Icon, type IconComponent} from './Icon';
import {Row} from './Layout';

interface StatTileProps {
  label: string;
  value: string;
  suffix?: string;
  icon: IconComponent;
  onPress?(): void;
}

/** Tiles in a `<Row wrap align="stretch">` form two columns on a phone and more on a tablet. */
export function StatTile({label, value, suffix, icon, onPress}: StatTileProps) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Row gap="xxs">
        <AppText variant="detail" color="textMuted" grow>
          {label}
        </AppText>
        <Icon icon={icon} size={18} color="textAccent" />
      </Row>
      <AppText variant="headline">
        {value}
        {suffix ? <AppText variant="detail" color="textMuted">{`  ${suffix}`}</AppText> : null}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1, flexBasis: 130, gap: spacing.xxs}});

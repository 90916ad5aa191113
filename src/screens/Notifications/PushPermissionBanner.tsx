import {useFocusEffect} from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {SCREEN_GUTTER, spacing} from '../../constants/theme';
import {useLocalRecord} from '../../hooks/useLocalRecord';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useAppDispatch} from '../../store/hooks';
import {saveLocalRecord} from '../../store/localRecordsSlice';
import type {RecordFormat} from '../../store/recordStorage';

const BANNER_SHOWN_RECORD: RecordFormat<boolean> = {name: 'pushBannerShown', kind: 'cache', version: 1};

/** Appears for one visit to its screen after the permission is denied, and never again. */
export function PushPermissionBanner() {
  const dispatch = useAppDispatch();
  const {permission, enablePush} = usePushPermission();
  const isDue = useLocalRecord(BANNER_SHOWN_RECORD) === null && permission === 'denied';
  const [isVisible, setIsVisible] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isDue) {
        setIsVisible(true);
        dispatch(saveLocalRecord(BANNER_SHOWN_RECORD, true)).catch(console.warn);
      }
    }, [dispatch, isDue]),
  );
  useFocusEffect(useCallback(() => () => setIsVisible(false), []));

  return isVisible && permission === 'denied' ? (
    <Card variant="accent" style={styles.card}>
      <ListRow
        icon={BellOff}
        tone="plain"
        title="Notifications are off"
        subtitle="Turn them on to hear about room changes and announcements."
      />
      <Row justify="flex-end" wrap>
        <Button isCompact variant="text" label="No thanks" onPress={() => setIsVisible(false)} />
        <Button isCompact label="Open settings" onPress={enablePush} />
      </Row>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({card: {marginHorizontal: SCREEN_GUTTER, marginTop: spacing.md}});

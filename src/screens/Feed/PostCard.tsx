import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import type {Post} from '../../../domain/api/posts';
import {joinDetails} from '../../../domain/text';
import {formatElapsedTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {LinkedText} from '../../components/LinkedText';
import {Touchable} from '../../components/Touchable';
import {sizes} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';

interface PostCardProps {
  post: Post;
  title: string;
  isNew: boolean;
  currentTimeMs: number;
  onOpenMenu(post: Post): void;
}

export const PostCard = memo(({post, title, isNew, currentTimeMs, onOpenMenu}: PostCardProps) => {
  const navigation = useAppNavigation();
  return (
    <Card variant="outlined">
      <Row>
        <Avatar name={post.event.organizationName} />
        <Touchable
          style={styles.source}
          onPress={() => navigation.navigate('Event', {idOrCode: post.eventId}, {pop: true})}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(formatElapsedTime(post.createdAt, currentTimeMs), post.editedAt && 'Edited')}
          </AppText>
        </Touchable>
        {isNew && <Chip label="New" tone="primary" />}
        {post.isEditable && (
          <IconButton
            icon={Ellipsis}
            variant="mutedText"
            label="Post options"
            onPress={() => onOpenMenu(post)}
          />
        )}
      </Row>
      <LinkedText text={post.body} />
    </Card>
  );
});

const styles = StyleSheet.create({source: {flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center'}});

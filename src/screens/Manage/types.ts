import type {ComponentType} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import type {Role} from '../../../domain/roles';
import type {IconComponent} from '../../components/Icon';
import type {AppNavigation} from '../../navigation/types';

/** An entry on an event's dashboard. */
export interface EventTool {
  title: string;
  icon: IconComponent;
  /** The tool is shown to a user who holds any of these. */
  roles: readonly Role[];
  openScreen(navigation: AppNavigation, event: EventDetail): void;
  /** Rendered at the end of the row: a `Chip` with a count that needs attention, or null. */
  Badge?: ComponentType<{event: EventDetail}>;
  /** Shown as the large button above the rows, and only while the event is published. */
  isPrimary?: boolean;
}

import type {ComponentType} from 'react';
import type {Organization} from '../../../domain/api/organizations';
import {PlanRow} from '../Plan/PlanRows';
import {DetailsRow, PayoutsRow, TeamRow} from './SettingsRows';

/** The `ListRow`s of the organization screen, in display order. Each is defined beside the screen that it opens. */
// prettier-ignore
export const ORGANIZATION_ROWS: readonly ComponentType<{organization: Organization}>[] = [
  DetailsRow,
  TeamRow,
  PayoutsRow,
  PlanRow,
];

import {CustomFieldEditorScreen} from '../../screens/EventEditor/CustomFieldEditorScreen';
import {CustomFieldListScreen} from '../../screens/EventEditor/CustomFieldListScreen';
import {EventDetailsScreen} from '../../screens/EventEditor/EventDetailsScreen';
import {EventEditorScreen} from '../../screens/EventEditor/EventEditorScreen';
import {DuplicateEventScreen, NewEventScreen} from '../../screens/EventEditor/NewEventScreen';
import {PromoCodeEditorScreen} from '../../screens/EventEditor/PromoCodeEditorScreen';
import {TicketSetupScreen} from '../../screens/EventEditor/TicketSetupScreen';
import {TierEditorScreen} from '../../screens/EventEditor/TierEditorScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    NewEvent: {orgId: string};
    DuplicateEvent: {eventId: string};
    EventEditor: {eventId: string};
    EventDetails: {eventId: string};
    TicketSetup: {eventId: string};
    TierEditor: {eventId: string; tierId?: string};
    PromoCodeEditor: {eventId: string; promoId?: string};
    CustomFieldList: {eventId: string};
    CustomFieldEditor: {eventId: string; fieldId?: string};
  }
}

export const eventEditorScreens = [
  defineScreen('NewEvent', NewEventScreen),
  defineScreen('DuplicateEvent', DuplicateEventScreen),
  defineScreen('EventEditor', EventEditorScreen, {linkPath: 'events/:eventId/edit'}),
  defineScreen('EventDetails', EventDetailsScreen),
  defineScreen('TicketSetup', TicketSetupScreen),
  defineScreen('TierEditor', TierEditorScreen),
  defineScreen('PromoCodeEditor', PromoCodeEditorScreen),
  defineScreen('CustomFieldList', CustomFieldListScreen),
  defineScreen('CustomFieldEditor', CustomFieldEditorScreen),
];

import {MyTalksScreen} from '../../screens/SpeakerPortal/MyTalksScreen';
import {SpeakerEditorScreen} from '../../screens/SpeakerPortal/SpeakerEditorScreen';
import {SpeakerManagementScreen} from '../../screens/SpeakerPortal/SpeakerManagementScreen';
import {SpeakerPortalScreen} from '../../screens/SpeakerPortal/SpeakerPortalScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    MyTalks: undefined;
    SpeakerManagement: {eventId: string};
    SpeakerPortal: {speakerId: string; isOrganizer?: boolean};
    SpeakerEditor: {eventId: string; speakerId?: string; isOrganizer?: boolean};
  }
}

export const speakerPortalScreens = [
  defineScreen('MyTalks', MyTalksScreen, {linkPath: 'talks'}),
  defineScreen('SpeakerManagement', SpeakerManagementScreen, {linkPath: 'events/:eventId/manage/speakers'}),
  defineScreen('SpeakerPortal', SpeakerPortalScreen, {linkPath: 'speakers/:speakerId'}),
  defineScreen('SpeakerEditor', SpeakerEditorScreen),
];

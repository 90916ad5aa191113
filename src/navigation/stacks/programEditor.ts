import {ProgramEditorScreen} from '../../screens/ProgramEditor/ProgramEditorScreen';
import {ProgramImportScreen} from '../../screens/ProgramEditor/ProgramImportScreen';
import {RoomEditorScreen} from '../../screens/ProgramEditor/RoomEditorScreen';
import {SessionEditorScreen} from '../../screens/ProgramEditor/SessionEditorScreen';
import {TrackEditorScreen} from '../../screens/ProgramEditor/TrackEditorScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    ProgramEditor: {eventId: string; dayKey?: string};
    /** Edits `sessionId`, duplicates `sourceSessionId`, schedules `abstractId`, or adds a session on `dayKey`. */
    SessionEditor: {
      eventId: string;
      sessionId?: string;
      sourceSessionId?: string;
      abstractId?: string;
      dayKey?: string;
      /** The initial start and room of a new session. */
      startsAt?: string;
      roomId?: string;
    };
    RoomEditor: {eventId: string};
    TrackEditor: {eventId: string};
    ProgramImport: {eventId: string};
  }
}

export const programEditorScreens = [
  defineScreen('ProgramEditor', ProgramEditorScreen, {linkPath: 'events/:eventId/manage/program'}),
  defineScreen('SessionEditor', SessionEditorScreen),
  defineScreen('RoomEditor', RoomEditorScreen),
  defineScreen('TrackEditor', TrackEditorScreen),
  defineScreen('ProgramImport', ProgramImportScreen),
];

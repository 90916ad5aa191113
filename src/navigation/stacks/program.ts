import {ProgramScreen} from '../../screens/Program/ProgramScreen';
import {SessionScreen} from '../../screens/Program/SessionScreen';
import {VenueMapScreen} from '../../screens/VenueMap/VenueMapScreen';
import {defineScreen} from '../types';

declare module '../types' {
  interface ScreenParams {
    Program: {eventId: string; tab?: 'program' | 'schedule'};
    Session: {eventId: string; sessionId: string};
    VenueMap: {eventId: string; roomId?: string; dayKey?: string};
  }
}

export const programScreens = [
  defineScreen('Program', ProgramScreen, {linkPath: 'events/:eventId/:tab(program|schedule)'}),
  defineScreen('Session', SessionScreen, {linkPath: 'events/:eventId/sessions/:sessionId'}),
  defineScreen('VenueMap', VenueMapScreen, {linkPath: 'events/:eventId/map'}),
];

import {broadcastTool} from '../Broadcasts/broadcastTool';
import {cfpTool, reviewTool} from '../CallForPapers/cfpTools';
import {checkInTool, scanLogTool} from '../CheckIn/checkInTools';
import {shareEventTool, ticketSetupTool} from '../EventEditor/eventEditorTools';
import {feedTool} from '../Feed/feedEntries';
import {fundraisingTool} from '../FundraisingAdmin/fundraisingTool';
import {programTool, speakersTool} from '../ProgramEditor/programEditorTools';
import {registrationsTool} from '../Registrations/registrationTools';
import {reportsTool, surveyTool} from '../Reports/reportTools';
import {sponsorRepTools, sponsorsTool} from '../Sponsors/sponsorTools';
import type {EventTool} from './types';

/** The dashboard's tools, in display order. Each is defined beside its screens. */
// prettier-ignore
export const EVENT_TOOLS: readonly EventTool[] = [
  checkInTool,
  registrationsTool,
  ticketSetupTool,
  programTool,
  cfpTool,
  reviewTool,
  speakersTool,
  fundraisingTool,
  sponsorsTool,
  ...sponsorRepTools,
  feedTool,
  broadcastTool,
  surveyTool,
  reportsTool,
  scanLogTool,
  shareEventTool,
];

import {cfpTool, reviewTool} from '../CallForPapers/cfpTools';
import {fundraisingTool} from '../FundraisingAdmin/fundraisingTool';
import {programTool, speakersTool} from '../ProgramEditor/programEditorTools';
import {addRegistrationTool} from '../Registrations/registrationTools';
import type {EventTool} from './types';

/** The dashboard's tools, in display order. Each is defined beside its screens. */
// prettier-ignore
export const EVENT_TOOLS: readonly EventTool[] = [
  addRegistrationTool,
  programTool,
  cfpTool,
  reviewTool,
  speakersTool,
  fundraisingTool,
];

import type {EventDetail} from '../../../domain/api/events';
import {hasEventEnded} from '../../../domain/availability';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {broadcastTool} from '../Broadcasts/broadcastTool';
import {cfpTool, reviewTool} from '../CallForPapers/cfpTools';
import {checkInTool, scanLogTool} from '../CheckIn/checkInTools';
import {eventPageTool, shareEventTool, ticketSetupTool} from '../EventEditor/eventEditorTools';
import {feedTool} from '../Feed/feedEntries';
import {fundraisingTool} from '../FundraisingAdmin/fundraisingTool';
import {programTool, speakersTool} from '../ProgramEditor/programEditorTools';
import {registrationsTool} from '../Registrations/registrationTools';
import {reportsTool, surveyTool} from '../Reports/reportTools';
import {sponsorRepTools, sponsorsTool} from '../Sponsors/sponsorTools';
import {teamTool} from '../Team/teamTool';
import type {EventTool} from './types';

interface EventToolGroups {
  mainTools: EventTool[];
  /** Shown as tiles, without badges. A tool is here only while its badge would be empty. */
  secondaryTools: EventTool[];
}

/** The tools that the viewer can use on `event`, in display order. Each is defined beside its screens. */
export function groupEventTools(
  {status, endsAt, features, viewerRoles}: EventDetail,
  canManageOrganization: boolean,
  currentTimeMs: number,
): EventToolGroups {
  const filterTools = (tools: (EventTool | false)[]) =>
    tools.filter(tool => tool !== false).filter(tool => hasAnyRole(viewerRoles, tool.roles));
  const isDraft = status === 'draft';
  const hasEnded = status === 'published' && hasEventEnded({endsAt}, currentTimeMs);
  const hasProgram = features.includes('program');
  const hasCfp = features.includes('cfp');
  const mainTools = filterTools([
    hasEnded ? {...checkInTool, title: 'Check-in', isPrimary: false} : checkInTool,
    !isDraft && registrationsTool,
    ticketSetupTool,
    programTool,
    hasProgram && speakersTool,
    hasCfp && cfpTool,
    reviewTool,
    fundraisingTool,
    sponsorsTool,
    broadcastTool,
    !isDraft && {...reportsTool, isPrimary: hasEnded},
    ...sponsorRepTools,
  ]);
  const secondaryTools = filterTools([
    status !== 'cancelled' && shareEventTool,
    eventPageTool,
    canManageOrganization && teamTool,
    !isDraft && feedTool,
    !hasProgram && speakersTool,
    !hasCfp && cfpTool,
    surveyTool,
    !isDraft && scanLogTool,
  ]);
  return hasAnyRole(viewerRoles, ORGANIZER_ROLES)
    ? {mainTools, secondaryTools}
    : {mainTools: [...mainTools, ...secondaryTools], secondaryTools: []};
}

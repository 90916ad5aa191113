import type {EventSummary} from '../../../domain/api/events';
import {buildCoverArtSvg} from '../../../domain/brand/coverArt';
import {joinDetails} from '../../../domain/text';
import {formatEventDays, formatEventHours} from '../../../domain/time';
import type {ServerConfig} from '../../config';
import {Markup, markup} from '../../templates/markup';
import {renderOpenAppButton, renderPage, renderStoreLinks} from '../../templates/page';

export function renderEventPage(config: ServerConfig, event: EventSummary): string {
  return renderPage({
    title: event.title,
    head: markup`
      <meta property="og:title" content="${event.title}">
      <meta property="og:description" content="${joinDetails(formatEventDays(event), event.venue)}">
      ${event.coverUrl && markup`<meta property="og:image" content="${config.publicUrl + event.coverUrl}">`}`,
    body: markup`
      <div class="cover">
        ${event.coverUrl ? markup`<img src="${event.coverUrl}" alt="">` : new Markup(buildCoverArtSvg(event.kind))}
      </div>
      <section>
        <h1>${event.title}</h1>
        <p>Hosted by ${event.organizationName}</p>
        ${event.status === 'cancelled' && markup`<p class="error">This event was cancelled.</p>`}
        <p><strong>${formatEventDays(event)}</strong><br>${formatEventHours(event)}</p>
        <p><strong>${event.venue}</strong><br>${event.address}</p>
        <p class="panel">Event code <strong class="code">${event.code}</strong></p>
        ${renderOpenAppButton(`${config.appLinkPrefix}e/${event.code}`)}
        ${renderStoreLinks(config)}
      </section>`,
  });
}

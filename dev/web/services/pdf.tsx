import {useEffect, useEffectEvent, useRef} from 'react';
import type {PdfService, PdfViewProps} from '../../../src/services/pdf';
import {browserFiles} from './files';
import './pdf.css';

/** Adds a canvas for each page, drawn when it first scrolls into view. */
async function renderPages(container: HTMLElement, uri: string, signal: AbortSignal): Promise<void> {
  const {getDocumentProxy} = await import('unpdf');
  const pdf = await getDocumentProxy(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    if (signal.aborted) {
      return;
    }
    const viewport = page.getViewport({
      scale: (2 * Math.max(container.clientWidth, 600)) / page.getViewport({scale: 1}).width,
    });
    const canvas = container.appendChild(document.createElement('canvas'));
    Object.assign(canvas, {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `Page ${pageNumber} of ${pdf.numPages}`,
      ariaBusy: 'true',
    });
    const observer = new IntersectionObserver(async entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        await page.render({canvas, viewport}).promise;
        canvas.ariaBusy = 'false';
      }
    });
    observer.observe(canvas);
  }
}

function BrowserPdfView({uri, onError}: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    const container = containerRef.current;
    const controller = new AbortController();
    if (container) {
      renderPages(container, uri, controller.signal).catch(error => reportError(error));
    }
    return () => {
      controller.abort();
      container?.replaceChildren();
    };
  }, [uri]);
  return <div ref={containerRef} className="pdf-pages" role="document" aria-label="Pages" tabIndex={0} />;
}

export const browserPdf: PdfService = {
  PdfView: BrowserPdfView,
  async saveFile(file) {
    await browserFiles.shareFile(file);
    return true;
  },
};

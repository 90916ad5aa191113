import {colors} from '../../../domain/brand/colors';
import {renderPdf} from '../../../server/templates/pdf/document';
import {drawText} from '../../../server/templates/pdf/text';

/** A landscape deck with one statement on each page. */
export function renderSlideDeck(title: string, statements: string[]): Promise<Buffer> {
  return renderPdf(
    {title, layout: 'landscape', letterhead: {name: 'Great Lakes Water Institute', logo: null}},
    document =>
      [title, ...statements].forEach((text, index) => {
        if (index > 0) {
          document.addPage();
        }
        const {width, height} = document.page;
        document.rect(0, 0, width, height).fill(index === 0 ? colors.info : colors.infoSurface);
        document.rect(72, 200, 96, 8).fill(colors.primary);
        drawText(document, text, {
          x: 72,
          y: 230,
          width: width - 144,
          size: 44,
          weight: 'bold',
          color: index === 0 ? colors.white : colors.text,
        });
      }),
  );
}

import QRCode from 'qrcode';
import type {CSSProperties} from 'react';
import type {PassField} from '../../../domain/passDocument';
import {formatFieldValue} from '../../shared/walletDevice';
import type {StoredPass} from './passLibrary';

function FieldList({fields, className}: {fields: PassField[]; className?: string}) {
  return (
    <dl className={className}>
      {fields.map(field => (
        <div key={field.key}>
          <dt>{field.label}</dt>
          <dd className={field.dataDetectorTypes?.length ? 'pass-link' : undefined}>
            {formatFieldValue(field)}
          </dd>
        </div>
      ))}
    </dl>
  );
}

/** Wallet's layout of an event ticket with a thumbnail. */
export function PassFront({pass: {document, imageUrls}}: {pass: StoredPass}) {
  const {headerFields, primaryFields, secondaryFields, auxiliaryFields} = document.eventTicket;
  const barcode = document.barcodes?.[0];
  const style = {
    background: document.backgroundColor,
    color: document.foregroundColor,
    '--label-color': document.labelColor,
  };
  const drawBarcode = (canvas: HTMLCanvasElement | null) => {
    if (canvas && barcode) {
      QRCode.toCanvas(canvas, barcode.message, {scale: 3});
    }
  };
  return (
    <article aria-label={document.description} className="pass-front" style={style as CSSProperties}>
      <div className="pass-header">
        <img alt="" src={imageUrls.logo} />
        <strong>{document.logoText}</strong>
        <FieldList fields={headerFields} />
      </div>
      <div className="pass-summary">
        <div>
          <FieldList className="pass-primary" fields={primaryFields} />
          <FieldList fields={secondaryFields} />
        </div>
        <img alt="" src={imageUrls.thumbnail} />
      </div>
      {[0, 1].map(row => (
        <FieldList key={row} fields={auxiliaryFields.filter(field => (field.row ?? 0) === row)} />
      ))}
      {barcode && (
        <figure>
          <canvas ref={drawBarcode} role="img" aria-label="Pass barcode" />
          <figcaption>{barcode.altText}</figcaption>
        </figure>
      )}
      {document.voided && <p>This pass is no longer valid.</p>}
    </article>
  );
}

export function PassBack({pass}: {pass: StoredPass}) {
  return <FieldList className="pass-back" fields={pass.document.eventTicket.backFields} />;
}

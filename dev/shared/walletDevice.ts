import {strFromU8, unzipSync} from 'fflate';
import type {PassDocument, PassField} from '../../domain/passDocument';
import {ApiClient} from './apiClient';

export function readPassArchive(archive: Uint8Array) {
  const files = unzipSync(archive);
  const document: PassDocument = JSON.parse(strFromU8(files['pass.json'] ?? new Uint8Array()));
  return {files, document};
}

export function listPassFields(document: PassDocument): PassField[] {
  return Object.values(document.eventTicket).flat();
}

/** A date is shown as written, since every date field of a ticket sets `ignoresTimeZone`. */
export function formatFieldValue({value, dateStyle}: PassField): string {
  return dateStyle
    ? new Date(`${value.slice(0, 19)}Z`).toLocaleString('en-US', {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone: 'UTC',
      })
    : value;
}

/** The notifications that Wallet shows when `next` replaces `previous`. */
export function listChangeMessages(previous: PassDocument, next: PassDocument): string[] {
  const previousValues = new Map(listPassFields(previous).map(({key, value}) => [key, value]));
  return listPassFields(next).flatMap(field =>
    field.changeMessage && field.value !== previousValues.get(field.key)
      ? field.changeMessage.replace('%@', () => formatFieldValue(field))
      : [],
  );
}

/** The client side of Wallet's web service. Every URL and token comes from the pass, as on a phone. */
export class WalletDevice {
  constructor(
    readonly deviceIdentifier: string,
    readonly pushToken = deviceIdentifier,
  ) {}

  private sendRequest(
    document: PassDocument,
    method: string,
    path: string,
    body?: unknown,
    headers?: object,
  ) {
    const authorization = `ApplePass ${document.authenticationToken}`;
    return new ApiClient(document.webServiceURL).send(method, path, body, {
      Authorization: authorization,
      ...headers,
    });
  }

  private buildDevicePath({passTypeIdentifier}: PassDocument): string {
    return `/v1/devices/${this.deviceIdentifier}/registrations/${passTypeIdentifier}`;
  }

  registerPass(document: PassDocument) {
    return this.sendRequest(document, 'post', `${this.buildDevicePath(document)}/${document.serialNumber}`, {
      pushToken: this.pushToken,
    });
  }

  unregisterPass(document: PassDocument) {
    return this.sendRequest(document, 'delete', `${this.buildDevicePath(document)}/${document.serialNumber}`);
  }

  listChangedPasses(document: PassDocument, tag?: string) {
    const query = tag ? `?passesUpdatedSince=${tag}` : '';
    return new ApiClient(document.webServiceURL).send('get', this.buildDevicePath(document) + query);
  }

  fetchPass(document: PassDocument, lastModified?: string | null) {
    const path = `/v1/passes/${document.passTypeIdentifier}/${document.serialNumber}`;
    return this.sendRequest(
      document,
      'get',
      path,
      undefined,
      lastModified ? {'If-Modified-Since': lastModified} : {},
    );
  }
}

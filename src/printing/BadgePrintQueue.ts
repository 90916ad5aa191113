import {PrinterError, type PrinterConnection, type PrinterDevice} from '../services/badges';
import type {AppServices} from '../services/types';
import type {RecordFormat, RecordStorage} from '../store/recordStorage';
import {ObservableState} from '../utils/ObservableState';
import {SerialExecutor} from '../utils/SerialExecutor';
import {renderBadgeBitmap, type BadgeContent, type PaperSize} from './badgeBitmap';
import {PRINTER_LANGUAGES, type PrinterLanguage} from './printerLanguages';
import {inferPrinterLanguage, sendPrintJob} from './printerTransport';

export interface PrinterSettings {
  device: PrinterDevice | null;
  language: PrinterLanguage;
  paperSize: PaperSize;
  printsOnCheckIn: boolean;
}

type PrintJobStatus = 'printing' | 'printed' | 'failed';

interface PrintQueueState {
  settings: PrinterSettings;
  isConnected: boolean;
  jobStatuses: ReadonlyMap<string, PrintJobStatus>;
}

const PRINTER_SETTINGS_RECORD: RecordFormat<PrinterSettings> = {
  name: 'badgePrinter',
  kind: 'cache',
  version: 1,
};
const DEFAULT_SETTINGS: PrinterSettings = {
  device: null,
  language: 'escpos',
  paperSize: 'roll58',
  printsOnCheckIn: true,
};
const MAX_JOB_STATUS_COUNT = 200;

/** Remembers this device's printer, reconnects to it when needed, and prints one badge at a time. */
export class BadgePrintQueue extends ObservableState<PrintQueueState> {
  private readonly executor = new SerialExecutor();
  private connection: PrinterConnection | undefined;

  constructor(
    private readonly services: Pick<AppServices, 'badgePrinter' | 'badgeRasterizer'>,
    private readonly deviceStorage: RecordStorage,
  ) {
    super({settings: DEFAULT_SETTINGS, isConnected: false, jobStatuses: new Map()});
    this.executor
      .runTask(async () =>
        this.updateState({
          settings: {...DEFAULT_SETTINGS, ...(await deviceStorage.readRecord(PRINTER_SETTINGS_RECORD))},
        }),
      )
      .catch(console.warn);
  }

  saveSettings(changes: Partial<PrinterSettings>): Promise<void> {
    const settings = {...this.getState().settings, ...changes};
    this.updateState({settings});
    return this.deviceStorage.writeRecord(PRINTER_SETTINGS_RECORD, settings);
  }

  pairPrinter(device: PrinterDevice): Promise<void> {
    return this.runPrinterTask(async () => {
      await this.closeConnection();
      const language = inferPrinterLanguage(device.name, await this.getConnection(device));
      await this.saveSettings({device, language, paperSize: PRINTER_LANGUAGES[language].defaultPaperSize});
    });
  }

  async unpairPrinter(): Promise<void> {
    await Promise.all([
      this.saveSettings({device: null}),
      this.executor.runTask(() => this.closeConnection()),
    ]);
  }

  /** Connects ahead of the first badge. A failure shows only in `isConnected`. */
  async reconnectPrinter(): Promise<void> {
    await this.runPrinterTask(() => this.getConnection()).catch(() => undefined);
  }

  /** Ignores a job whose key is still printing. Null `content`, for a ticket without details, fails the job. */
  async printBadge(jobKey: string, content: BadgeContent | null): Promise<void> {
    if (this.getState().jobStatuses.get(jobKey) === 'printing') {
      return;
    }
    this.setJobStatus(jobKey, 'printing');
    try {
      if (!content) {
        throw new Error(`badge has no content: jobKey=${jobKey}`);
      }
      await this.runPrinterTask(async () => {
        const connection = await this.getConnection();
        const {language, paperSize} = this.getState().settings;
        const bitmap = await renderBadgeBitmap(this.services.badgeRasterizer, content, paperSize);
        await sendPrintJob(connection, PRINTER_LANGUAGES[language].encodeBitmap(bitmap));
      });
      this.setJobStatus(jobKey, 'printed');
    } catch (error) {
      this.setJobStatus(jobKey, 'failed');
      throw error;
    }
  }

  /** Closes the connection after a failure, so that the next task starts with a new one. */
  private runPrinterTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.executor.runTask(() =>
      task().catch(async error => {
        await this.closeConnection();
        throw error;
      }),
    );
  }

  private async getConnection(device = this.getState().settings.device): Promise<PrinterConnection> {
    if (!device) {
      throw new PrinterError('unpaired');
    }
    if (!this.connection || !this.getState().isConnected) {
      this.connection = await this.services.badgePrinter.connectDevice(device.id, () =>
        this.updateState({isConnected: false}),
      );
      this.updateState({isConnected: true});
    }
    return this.connection;
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.closeConnection().catch(() => undefined);
    this.connection = undefined;
    this.updateState({isConnected: false});
  }

  private setJobStatus(jobKey: string, status: PrintJobStatus): void {
    const otherStatuses = [...this.getState().jobStatuses]
      .filter(([key]) => key !== jobKey)
      .slice(1 - MAX_JOB_STATUS_COUNT);
    this.updateState({jobStatuses: new Map(otherStatuses).set(jobKey, status)});
  }
}

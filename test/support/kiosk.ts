import type {AppDriver} from './AppDriver';

export async function fillNewPin(app: AppDriver, pin: string) {
  await app.getField('New PIN').fill(pin);
  await app.getField('Repeat PIN').fill(pin);
}

/** From the check-in screen of a user who has no staff PIN yet. */
export async function startKiosk(app: AppDriver, pin: string) {
  await app.tapButton('Kiosk mode');
  await fillNewPin(app, pin);
  await app.tapButton('Start kiosk');
  await app.getButton('Exit kiosk').waitFor();
}

export async function enterKioskPin(app: AppDriver, pin: string) {
  for (const buttonName of [...pin, 'Unlock']) {
    await app.tapButton(buttonName);
  }
}

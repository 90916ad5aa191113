import {base64} from '@scure/base';
import {PermissionsAndroid, Platform} from 'react-native';
import {BleManager, State, type Characteristic} from 'react-native-ble-plx';
import {PrinterError, type BadgePrinter} from '../services/badges';

const CONNECTION_OPTIONS = {timeout: 8000, requestMTU: 185};

/** Created on first use, because iOS asks for permission when a manager is created. */
let sharedManager: BleManager | undefined;

async function getReadyManager(): Promise<BleManager> {
  if (Platform.OS === 'android') {
    const results = await PermissionsAndroid.requestMultiple(
      Platform.Version >= 31
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : ['android.permission.ACCESS_FINE_LOCATION'],
    );
    if (Object.values(results).some(result => result !== 'granted')) {
      throw new PrinterError('denied');
    }
  }
  const manager = (sharedManager ??= new BleManager());
  const settledState = await new Promise<State>(resolve => {
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) {
        subscription.remove();
        resolve(state);
      }
    }, true);
  });
  if (settledState !== State.PoweredOn) {
    throw new PrinterError(settledState === State.Unauthorized ? 'denied' : 'bluetooth_off');
  }
  return manager;
}

function wrapCharacteristic(characteristic: Characteristic) {
  return {
    uuid: characteristic.uuid.toLowerCase(),
    async writeBytes(bytes: Uint8Array) {
      const value = base64.encode(bytes);
      await (characteristic.isWritableWithResponse
        ? characteristic.writeWithResponse(value)
        : characteristic.writeWithoutResponse(value));
    },
  };
}

export const bluetoothBadgePrinter: BadgePrinter = {
  async discoverDevices(onDevice) {
    const manager = await getReadyManager();
    // The scan is unfiltered, because a printer may not advertise its print service.
    await manager.startDeviceScan(null, null, (_error, device) => {
      const name = device?.localName ?? device?.name;
      if (device && name) {
        onDevice({id: device.id, name});
      }
    });
    return () => manager.stopDeviceScan().catch(console.warn);
  },

  async connectDevice(deviceId, onDisconnect) {
    const device = await (await getReadyManager()).connectToDevice(deviceId, CONNECTION_OPTIONS);
    const subscription = device.onDisconnected(() => {
      subscription.remove();
      onDisconnect();
    });
    const closeConnection = async () => {
      subscription.remove();
      await device.cancelConnection();
    };
    try {
      const {mtu} = await device.discoverAllServicesAndCharacteristics();
      const characteristics = (
        await Promise.all((await device.services()).map(service => service.characteristics()))
      )
        .flat()
        .filter(
          ({isWritableWithResponse, isWritableWithoutResponse}) =>
            isWritableWithResponse || isWritableWithoutResponse,
        )
        .map(wrapCharacteristic);
      return {mtu, characteristics, closeConnection};
    } catch (error) {
      await closeConnection();
      throw error;
    }
  },
};

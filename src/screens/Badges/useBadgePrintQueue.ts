import {weakMapMemoize} from '@reduxjs/toolkit';
import {useEffect, useSyncExternalStore} from 'react';
import {BadgePrintQueue} from '../../printing/BadgePrintQueue';
import type {StoreDependencies} from '../../store/dependencies';
import {useAppDispatch} from '../../store/hooks';

const getPrintQueue = weakMapMemoize(
  ({services, deviceStorage}: StoreDependencies) => new BadgePrintQueue(services, deviceStorage),
);

function usePrintQueueInstance(): BadgePrintQueue {
  return useAppDispatch()((_dispatch, _getState, dependencies) => getPrintQueue(dependencies));
}

/** Returns the device's print queue, and connects to the remembered printer. */
export function useBadgePrintQueue(): BadgePrintQueue {
  const printQueue = usePrintQueueInstance();
  useEffect(() => {
    printQueue.reconnectPrinter();
  }, [printQueue]);
  return printQueue;
}

export function usePrinterState<Value>(
  selectValue: (state: ReturnType<BadgePrintQueue['getState']>) => Value,
): Value {
  const {subscribe, getState} = usePrintQueueInstance();
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}

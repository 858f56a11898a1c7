import {createContext} from 'react';
import type {Device} from '../device/device';
import {useRequiredContext} from './required-context';

export const DeviceContext = createContext<Device | undefined>(undefined);

export const useDevice = (): Device => useRequiredContext(DeviceContext);

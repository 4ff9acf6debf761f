import {createContext, useContext} from 'react';
import type {PlatformServices} from './types';

export const PlatformContext = createContext<PlatformServices | null>(null);

export const usePlatformServices = (): PlatformServices => {
  const services = useContext(PlatformContext);
  if (!services) {
    throw new Error('usePlatformServices requires a PlatformContext provider');
  }
  return services;
};

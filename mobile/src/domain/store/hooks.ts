import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../../services/createServices';
import type { State } from './state';

export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}

import { can, dayOf, type Day, type MemberAccount, type Permission } from '@dohani/domain';
import { createContext, use, type Context } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '@/services/services';
import { settingsChanged, type Settings } from './settings';
import type { AppStore } from './store';

export const ServicesContext = createContext<Services | null>(null);
export const MemberContext = createContext<MemberAccount | null>(null);

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('A provider is missing above this component.');
  return value;
}

export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useServices = () => useProvided(ServicesContext);
export const useMember = () => useProvided(MemberContext);
export const useCan = (permission: Permission) => can(useMember().role, permission);
export const useIsOffline = () => useAppSelector((state) => state.connection.isOffline);
export const useToday = (): Day => dayOf(useServices().session.clock.now());

export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);
  return [
    value,
    (next: Settings[Name]) => void dispatch(settingsChanged({ [name]: next })),
  ] as const;
}

export const useLanguage = () => useSetting('language')[0] ?? 'en';

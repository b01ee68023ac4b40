import { phone, subscribe } from './phone';

export const NetworkStateType = {
  NONE: 'NONE',
  UNKNOWN: 'UNKNOWN',
  CELLULAR: 'CELLULAR',
  WIFI: 'WIFI',
  VPN: 'VPN',
};

export const getNetworkStateAsync = async () => phone.network;
export const getIpAddressAsync = async () => phone.ipAddress;
export const addNetworkStateListener = (listener: () => void) => subscribe('network', listener);

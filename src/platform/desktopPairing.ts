export interface DesktopPairing {
  requestLocalNetworkPermission(): Promise<boolean>;
}

export function createFakeDesktopPairing() {
  return {requestLocalNetworkPermission: jest.fn(async () => true)};
}

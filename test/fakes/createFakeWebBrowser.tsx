export function createFakeWebBrowser() {
  return {clearBrowsingData: jest.fn(async () => {})};
}

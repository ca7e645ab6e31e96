export interface WebBrowser {
  clearBrowsingData(): Promise<void>;
}

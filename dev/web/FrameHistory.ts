/** The back and forward list of the preview's frame. The browser's own list is shared with the preview page. */
export class FrameHistory {
  private urls: string[] = [];
  private index = -1;

  get currentUrl(): string {
    return this.urls[this.index];
  }

  get canGoBack(): boolean {
    return this.index > 0;
  }

  get canGoForward(): boolean {
    return this.index < this.urls.length - 1;
  }

  pushUrl(url: string): void {
    if (url !== this.currentUrl) {
      this.index += 1;
      this.urls = [...this.urls.slice(0, this.index), url];
    }
  }

  replaceUrl(url: string): void {
    this.urls[this.index] = url;
  }

  moveIndex(offset: number): void {
    if (this.urls[this.index + offset] !== undefined) {
      this.index += offset;
    }
  }
}

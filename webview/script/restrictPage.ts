/** Closes two routes to the phone's hardware that the web view has no setting for. */
export function restrictPage(): void {
  // Android lends the app's vibration permission to pages, which would bypass the haptics switch.
  if ('vibrate' in Navigator.prototype) {
    Navigator.prototype.vibrate = () => false;
  }

  // The file chooser of iOS offers the camera.
  window.addEventListener(
    'click',
    event => {
      const [target] = event.composedPath();
      if (target instanceof HTMLInputElement && target.type === 'file') {
        event.preventDefault();
      }
    },
    {capture: true},
  );
  // The click of an input outside the document never reaches the window.
  HTMLInputElement.prototype.click = function () {
    if (this.type !== 'file') {
      HTMLElement.prototype.click.call(this);
    }
  };
}

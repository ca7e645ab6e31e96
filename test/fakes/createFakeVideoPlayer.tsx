export function createFakeVideoPlayer() {
  return {VideoView: () => null};
}

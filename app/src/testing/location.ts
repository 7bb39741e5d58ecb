/** With no `position`, the user refuses the permission. */
export const location = { position: undefined, timesAsked: 0 };

function permission() {
  const answer = location.position ? 'granted' : 'denied';
  const status = location.timesAsked > 0 ? answer : 'undetermined';
  return { status, granted: status === 'granted' };
}

export const nativeLocation = {
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    location.timesAsked++;
    return permission();
  },
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: async () => ({ coords: location.position }),
};

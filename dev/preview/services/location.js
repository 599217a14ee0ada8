const POSITION_OPTIONS = {timeout: 10 * 1000, maximumAge: 5 * 60 * 1000};

function getPosition() {
  return new Promise((resolve) => {
    window.navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      () => resolve(null),
      POSITION_OPTIONS,
    );
  });
}

export default {
  // A browser prompts only as part of a position request.
  async requestPermission() {
    await getPosition();
    const {state} = await window.navigator.permissions.query({
      name: 'geolocation',
    });
    return state === 'granted';
  },
  getPosition,
};
